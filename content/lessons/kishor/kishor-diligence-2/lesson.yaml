topicId: 5
order: 2
title:
  hi: छठी बोतल
  en: The sixth bottle
pictureDescription:
  hi: भावना के बनाए रेत के फ़िल्टर से साफ़ पानी टपक रहा है और उसके दो दोस्त देख रहे हैं।
  en: Clear water drips from Bhavana’s sand filter while her two friends look on.
story:
  hi: |-
    हुब्बल्ली के विज्ञान मेले के लिए तीन दोस्तों ने रेत से पानी छानने का यंत्र बनाने की सोची। प्रज्वल पहले ही दिन हट गया। “नहीं चला, तो पूरा स्कूल हँसेगा।” ज़ोया और भावना ने छत पर बोतल काटी, कंकड़ और रेत भरी, और मटमैला पानी डाला।

    पानी बगल से रिसकर सीधे ज़ोया के जूतों में गया। “बस, हो गया,” वह बोली। “सब बाज़ार से बना-बनाया ला रहे हैं। अंक उन्हीं को मिलेंगे।” वह सीढ़ियाँ उतर गई।

    भावना ने दूसरी बोतल काटी। उसमें से रेत ही बह निकली। तीसरी जाम हो गई। चौथी से कोयले का काला पानी आया। हर बार वह कॉपी में लिखती कि क्या बिगड़ा, और अगली बार सिर्फ़ वही बदलती। पाँचवीं लुढ़क गई, तो वह दस मिनट घुटनों में सिर दिए बैठी रही। फिर दोनों को फ़ोटो भेजी। “इसे खड़ा कैसे रखूँ?”

    शाम को प्रज्वल लकड़ी की पट्टियाँ लिए आया, “सिर्फ़ देखने।” पीछे ज़ोया थी। छठी बोतल से पहली साफ़ बूँद गिरी, तो तीनों साँस रोके खड़े थे। पीने के लिए उसे अब भी उबालना पड़ता, पर गिलास के आर-पार दिख रहा था।

    इनाम एक चमचमाते रोबोट को मिला। पर निर्णायक सबसे देर उनकी मेज़ पर रुकीं, जहाँ पाँचों नाकाम बोतलें कतार में रखी थीं।
  en: |-
    Three friends in Hubballi planned a sand filter for the science fair. Prajwal backed out on the first day. “If it fails, the whole school will laugh.” On the terrace, Zoya and Bhavana cut a bottle, packed it and poured in muddy water.

    It leaked straight into Zoya’s shoes. “That’s it,” she said. “Everyone else is buying a ready-made model, and they’ll get the marks.” She went downstairs.

    Bhavana cut a second bottle. The sand ran out. The third clogged. The fourth dripped charcoal. Each time she wrote down what had gone wrong and changed just that. When the fifth toppled over, she sat for ten minutes with her head on her knees. Then she sent the others a photo. “How do I keep it upright?”

    Prajwal came with strips of wood, “only to look.” Zoya followed. Nobody breathed as the sixth bottle let fall one clear drop. The water would still need boiling, but you could see through it.

    A shiny robot won the prize. The judge stayed longest at their table, though, where five failed bottles stood in a row.
verse:
  devanagari: |-
    प्रारभ्यते न खलु विघ्नभयेन नीचैः
    प्रारभ्य विघ्नविहता विरमन्ति मध्याः ।
    विघ्नैः पुनः पुनरपि प्रतिहन्यमानाः
    प्रारब्धमुत्तमजना न परित्यजन्ति ॥
  translit: |-
    prārabhyate na khalu vighnabhayena nīcaiḥ
    prārabhya vighnavihatā viramanti madhyāḥ
    vighnaiḥ punaḥ punarapi pratihanyamānāḥ
    prārabdhamuttamajanā na parityajanti
  wordMeanings:
    - word: प्रारभ्यते
      hi: (काम) आरम्भ किया जाता है
      en: (a task) is begun
    - word: न
      hi: नहीं
      en: not
    - word: खलु
      hi: निश्चय ही
      en: indeed
    - word: विघ्नभयेन
      hi: बाधाओं के डर से
      en: for fear of obstacles
    - word: नीचैः
      hi: निम्न कोटि के संकल्प वालों द्वारा
      en: by those lowest in resolve
    - word: प्रारभ्य
      hi: आरम्भ करके
      en: having begun
    - word: विघ्नविहताः
      hi: बाधाओं से चोट खाए हुए
      en: struck by obstacles
    - word: विरमन्ति
      hi: रुक जाते हैं
      en: stop
    - word: मध्याः
      hi: मध्यम संकल्प वाले
      en: those of middling resolve
    - word: विघ्नैः
      hi: बाधाओं से
      en: by obstacles
    - word: पुनः
      hi: फिर
      en: again
    - word: पुनः
      hi: फिर (अर्थात् बार-बार)
      en: and again
    - word: अपि
      hi: भी
      en: even though
    - word: प्रतिहन्यमानाः
      hi: रोके जाते हुए
      en: being beaten back
    - word: प्रारब्धम्
      hi: आरम्भ किए हुए काम को
      en: what has been begun
    - word: उत्तमजनाः
      hi: उत्तम लोग
      en: the best people
    - word: न
      hi: नहीं
      en: do not
    - word: परित्यजन्ति
      hi: छोड़ते हैं
      en: give up
  meaning:
    hi: कमज़ोर संकल्प वाले बाधाओं के डर से काम आरम्भ ही नहीं करते। मध्यम संकल्प वाले आरम्भ तो करते हैं, पर बाधा आने पर रुक जाते हैं। उत्तम लोग बार-बार बाधाएँ आने पर भी आरम्भ किया हुआ काम नहीं छोड़ते।
    en: The faint-hearted never begin, for fear of obstacles. The middling begin, but stop when obstacles strike. The best, though beaten back again and again, do not give up what they have begun.
  source:
    hi: भर्तृहरि, नीतिशतक 27
    en: Bhartrihari, Nitishataka 27
  edition: GRETIL Shatakatraya numbering (1.27); the number and the wording of the last line vary between editions
reflection:
  hi: कौन-सा काम तुमने डर से शुरू नहीं किया, और कौन-सा पहली अड़चन पर छोड़ दिया? किसे एक मौका और मिलना चाहिए?
  en: What have you been afraid to start, and what did you drop at the first snag? Which deserves another try?
practice:
  hi: आज मुझे एक छोड़ा हुआ काम उठाकर, एक चीज़ बदलकर, फिर से आज़माना है।
  en: Today I will pick up something I abandoned, change one thing and try again.
homeTask:
  hi: किसी अधूरे छोड़े काम पर पंद्रह मिनट लगाओ और घर में दिखाओ कि इस बार क्या बदला।
  en: Spend fifteen minutes on something you gave up, and show your family what you changed.
questions:
  - key: q1
    prompt:
      hi: भावना का पानी का फ़िल्टर पाँच बार बिगड़ा। छठी बार तक पहुँचने में किस आदत ने मदद की?
      en: Bhavana’s water filter failed five times. Which habit got her to one that worked?
    options:
      - hi: हर बार ठीक वही तरीका दोहराना
        en: Repeating exactly the same steps
      - hi: हर बार नया विषय चुन लेना
        en: Choosing a new topic each time
      - hi: हर गड़बड़ लिखकर उसे सुधारना
        en: Noting each fault and fixing it
      - hi: बाज़ार के मॉडल की नकल करना
        en: Copying a model from the market
    correctIndex: 2
    explanation:
      hi: उसने हर नाकामी से एक बात सीखी और अगली कोशिश में उसे बदला।
      en: She learned one thing from each failure and changed it in the next attempt.
  - key: q2
    prompt:
      hi: भर्तृहरि के अनुसार कुछ लोग “विघ्नभयेन” काम शुरू ही नहीं करते। यानी किस कारण?
      en: Bhartrihari says some people never begin, “vighnabhayena”. For what reason?
    options:
      - hi: बाधाओं के डर से
        en: Fear of obstacles
      - hi: धन की कमी से
        en: Shortage of money
      - hi: बड़ों की मनाही से
        en: Orders from elders
      - hi: समय की कमी से
        en: Lack of free time
    correctIndex: 0
    explanation:
      hi: विघ्न यानी बाधा, और भय यानी डर।
      en: Vighna is an obstacle, and bhaya is fear.
  - key: q3
    prompt:
      hi: भर्तृहरि के अनुसार “उत्तमजन” बार-बार बाधा आने पर क्या करते हैं?
      en: According to Bhartrihari, what do the best people do when obstacles keep striking?
    options:
      - hi: कोई आसान काम पकड़ लेते हैं
        en: Move on to something easier
      - hi: शुरू किया काम जारी रखते हैं
        en: Carry on with what they began
      - hi: भाग्य बदलने की राह देखते हैं
        en: Wait for their luck to change
      - hi: काम दूसरों को सौंप देते हैं
        en: Hand the work to someone else
    correctIndex: 1
    explanation:
      hi: “न परित्यजन्ति” यानी वे शुरू किया काम छोड़ते नहीं।
      en: '“Na parityajanti”: they do not abandon what they have begun.'
  - key: q4
    prompt:
      hi: बाँसुरी सीखते हुए दो हफ़्ते से एक सुर नहीं लग रहा। लगन किसमें है?
      en: After two weeks on the flute, one note still won’t come. What does perseverance look like?
    options:
      - hi: मान लेना कि संगीत बस का नहीं
        en: Accept that you are not musical
      - hi: बाँसुरी छोड़कर तबला शुरू करना
        en: Drop the flute and try the tabla
      - hi: उस सुर वाली हर धुन छोड़ देना
        en: Avoid every tune with that note
      - hi: पकड़ जँचवाकर फिर अभ्यास करना
        en: Get your grip checked and go on
    correctIndex: 3
    explanation:
      hi: लगन का अर्थ है अड़चन का कारण खोजना और आगे बढ़ना।
      en: Perseverance means finding the cause of the snag and carrying on.
