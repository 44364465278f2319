topicId: 5
order: 3
title:
  hi: जहाँ अभी नहीं खोजा
  en: Where she had not looked
pictureDescription:
  hi: थोइबी अपनी मौसी को छात्रवृत्तियों की सूची दिखा रही है, जिसकी आख़िरी पंक्ति अभी बाकी है।
  en: Thoibi shows her aunt her list of scholarships, with the last line still untried.
story:
  hi: |-
    दूसरी चिट्ठी भी “हमें खेद है” से शुरू होती थी। नर्सिंग कॉलेज में थोइबी की सीट पक्की थी, पर फ़ीस पाँच हफ़्ते में भरनी थी, और दोनों छात्रवृत्तियाँ हाथ से जा चुकी थीं।

    इंफाल के बाज़ार से लौटकर मौसी ने उसका चेहरा देखा और कुछ नहीं पूछा। “मैंने सब जगह कोशिश कर ली,” थोइबी रो पड़ी। मौसी ने खाना परोसा। “आज रो ले। सब जगह कौन-कौन सी थीं, यह कल गिनेंगे।”

    सुबह गिना। सब जगह का मतलब था दो।

    कपड़े की एक दुकान में नौकरी मिल रही थी, पर जवाब उसी दिन देना था। पक्की तनख़्वाह छोड़कर फिर से ना सुनने जाना मूर्खता लग रही थी। मौसी से बात करके उसने नौकरी के लिए मना कर दिया और स्कूल के दफ़्तर में जा बैठी। शाम तक नौ योजनाओं की सूची बन गई। उसने मना करने वाली एक संस्था को फ़ोन भी किया। पता चला, उसका आय प्रमाणपत्र पुराना था।

    नया प्रमाणपत्र चार चक्करों में बना। सहेलियाँ लोकटक झील घूम आईं, वह कतारों में रही। चार जगह से फिर खेद आया। तीन ने जवाब ही नहीं दिया। बुनकर परिवारों के एक न्यास ने आधी फ़ीस मंज़ूर की।

    “और बाकी आधी?” मौसी ने पूछा। नौ दिन बचे थे। थोइबी ने सूची की आख़िरी पंक्ति पर उँगली रखी। “यहाँ अभी नहीं गई हूँ।”
  en: |-
    The second letter also began, “We regret.” Thoibi had a place at nursing college, but the fees were due in five weeks, and both scholarships had said no.

    Her aunt came home from the Imphal market and saw her face. “I’ve tried everywhere,” Thoibi sobbed. Her aunt served dinner. “Cry tonight. Tomorrow we’ll count how many places everywhere is.”

    In the morning they counted. Everywhere was two.

    A cloth shop had offered her a job, and wanted an answer that day. Giving up a sure wage to collect more refusals seemed foolish. She talked it over with her aunt, turned it down, and went to the school office. By evening she had a list of nine schemes. She even rang one trust that had rejected her, and learnt that her income certificate had expired.

    A new one took four visits. Her friends went to Loktak Lake while she stood in queues. Four more letters of regret came. Three offices never replied. A fund for weavers’ families granted half the fees.

    “And the other half?” asked her aunt. Nine days remained. Thoibi put her finger on the last line of the list. “I haven’t been here yet.”
verse:
  devanagari: |-
    अनिर्वेदः श्रियो मूलमनिर्वेदः परं सुखम् ।
    भूयस्तावद्विचेष्यामि न यत्र विचयः कृतः ॥
  translit: |-
    anirvedaḥ śriyo mūlamanirvedaḥ paraṃ sukham
    bhūyastāvadviceṣyāmi na yatra vicayaḥ kṛtaḥ
  wordMeanings:
    - word: अनिर्वेदः
      hi: हताश न होना
      en: not losing heart
    - word: श्रियः
      hi: समृद्धि का
      en: of prosperity
    - word: मूलम्
      hi: मूल
      en: the root
    - word: अनिर्वेदः
      hi: हताश न होना
      en: not losing heart
    - word: परम्
      hi: सबसे बड़ा
      en: the highest
    - word: सुखम्
      hi: सुख
      en: happiness
    - word: भूयः
      hi: फिर से
      en: once more
    - word: तावत्
      hi: तो अब
      en: now then
    - word: विचेष्यामि
      hi: मैं खोजूँगा
      en: I shall search
    - word: न
      hi: नहीं
      en: not
    - word: यत्र
      hi: जहाँ
      en: where
    - word: विचयः
      hi: खोज
      en: a search
    - word: कृतः
      hi: की गई है
      en: has been made
  meaning:
    hi: 'लंका में सीता को न पाकर हनुमान स्वयं से कहते हैं: हताश न होना ही समृद्धि का मूल है, हताश न होना ही सबसे बड़ा सुख है। तो अब मैं फिर से वहाँ खोजूँगा, जहाँ अभी तक खोज नहीं हुई।'
    en: 'Unable to find Sita in Lanka, Hanuman tells himself: Not losing heart is the root of prosperity; not losing heart is the highest happiness. So I shall search once more, wherever I have not yet looked.'
  source:
    hi: वाल्मीकि रामायण, सुन्दरकाण्ड 10.10
    en: Valmiki Ramayana, Sundara Kanda 10.10
  edition: Baroda critical edition; 12.10 in vulgate editions, where the second line varies
  context:
    hi: सुन्दरकाण्ड में हनुमान रात भर रावण का महल छान लेते हैं, पर सीता नहीं मिलतीं। उन्हें डर लगता है कि वे जीवित नहीं हैं और सारा परिश्रम व्यर्थ गया। तब वे अपने से यह कहते हैं। निराशा फिर लौटती है, पर आगे उनकी नज़र अशोक वाटिका पर पड़ती है, जहाँ अभी खोज नहीं हुई थी।
    en: In the Sundara Kanda, Hanuman searches Ravana’s palace by night and cannot find Sita. He fears that she is dead and that his effort has been wasted. Then he tells himself this. Despair returns even afterwards, but at last he notices the Ashoka grove, which he has not yet searched.
reflection:
  hi: 'किस काम के बारे में तुम कहते हो कि सब आज़मा लिया? गिनकर देखो: सचमुच कितने रास्ते आज़माए हैं?'
  en: 'What makes you say, “I have tried everything”? Count: how many ways have you really tried?'
practice:
  hi: आज मुझे किसी अटके काम के तीन नए रास्ते लिखने हैं और एक पर कदम बढ़ाना है।
  en: Today I will list three untried ways forward on something that is stuck, and start on one.
homeTask:
  hi: किसी अटके काम के नए रास्तों की सूची घर के किसी बड़े को दिखाओ और उनसे एक और जुड़वाओ।
  en: Show an adult your list of new ways to tackle a stuck task, and ask them to add one.
questions:
  - key: q1
    prompt:
      hi: दो छात्रवृत्तियाँ न मिलने पर थोइबी कहती है, “सब जगह कोशिश कर ली।” उसकी सोच में क्या चूक है?
      en: Refused two scholarships, Thoibi says, “I’ve tried everywhere.” What is her mistake?
    options:
      - hi: नाकामी पर एक शाम दुखी हो लेना
        en: Feeling sad for a whole evening
      - hi: अपनी परेशानी घर में बता देना
        en: Telling her family about the trouble
      - hi: अपनी हैसियत से ऊँची पढ़ाई का सपना देखना
        en: Hoping to study beyond her means
      - hi: दो रास्तों को सारे रास्ते मान लेना
        en: Assuming no other options exist
    correctIndex: 3
    explanation:
      hi: दुखी होना स्वाभाविक है। चूक यह है कि निराशा में बचे हुए रास्ते दिखने बंद हो गए।
      en: Sadness is natural. The mistake is that discouragement has hidden the options that remain.
  - key: q2
    prompt:
      hi: हनुमान “अनिर्वेद” को समृद्धि का मूल कहते हैं। अनिर्वेद क्या है?
      en: Hanuman calls “anirveda” the root of prosperity. What is it?
    options:
      - hi: वेदों का ज्ञान होना
        en: Knowing the Vedas
      - hi: किसी से न डरना
        en: Fearing no enemy
      - hi: हिम्मत न हारना
        en: Not losing heart
      - hi: धन जमा न करना
        en: Not hoarding wealth
    correctIndex: 2
    explanation:
      hi: निर्वेद हताशा है। अनिर्वेद उसका उलटा है, यानी उत्साह बनाए रखना।
      en: Nirveda is despondency. Anirveda is its opposite, keeping heart.
  - key: q3
    prompt:
      hi: रावण के महल में सीता को न पाकर हनुमान क्या निश्चय करते हैं?
      en: When he cannot find Sita in Ravana’s palace, what does Hanuman resolve to do?
    options:
      - hi: लौटकर राम को असफलता बताना
        en: Return and report his failure to Rama
      - hi: जहाँ अब तक नहीं खोजा, वहाँ खोजना
        en: Search the places where he has not yet looked
      - hi: रावण को जगाकर उससे पूछना
        en: Wake Ravana and question him
      - hi: वानर सेना के आने तक रुकना
        en: Wait for the army to arrive
    correctIndex: 1
    explanation:
      hi: “न यत्र विचयः कृतः”, यानी जहाँ खोज नहीं हुई। हिम्मत के साथ उनके पास अगला कदम भी है।
      en: '“Na yatra vicayaḥ kṛtaḥ”: where no search has been made. His courage comes with a next step.'
  - key: q4
    prompt:
      hi: तुम्हारा आवेदन दो बार लौट आया है। समझदारी भरी लगन किसमें है?
      en: Your application has been rejected twice. What does intelligent persistence look like?
    options:
      - hi: वही आवेदन जस का तस भेजते रहना
        en: Keep sending it exactly as it is
      - hi: उपलब्धियाँ थोड़ी बढ़ाकर लिख देना
        en: Exaggerate your achievements a little
      - hi: कारण पूछकर, सुधारकर फिर भेजना
        en: Ask why, improve it and reapply
      - hi: उनके ख़ुद बुलाने का इंतज़ार करना
        en: Wait for them to get in touch
    correctIndex: 2
    explanation:
      hi: लगन वही काम दोहराना नहीं है। वह नाकामी से सीखकर अगली कोशिश बदलती है।
      en: Persistence is more than repetition. It learns from a refusal and changes the next attempt.
