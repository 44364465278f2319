topicId: 8
order: 1
title:
  hi: गीत किस भाषा में?
  en: Whose song?
pictureDescription:
  hi: तिरंगे के पास खुम्बार और उसके सहपाठी मिलकर गीत गा रहे हैं।
  en: Near the national flag, Khumbar and her classmates sing together.
story:
  hi: |-
    गणतंत्र दिवस में छह दिन बचे थे और अगरतला की उस आठवीं कक्षा के पास गीत नहीं, दो गुट थे। एक को बांग्ला गीत चाहिए था, दूसरे को कोकबोरोक। अब तो टिफ़िन भी अलग-अलग खुलने लगे थे।

    “वोट करा लो,” सौरभ बोला। उसे पता था कि उसकी तरफ़ चार बच्चे ज़्यादा हैं।

    “तो हम गाएँगे ही नहीं,” खुम्बार की सहेलियों ने कहा और उसकी ओर देखा। कोकबोरोक उसकी दादी की लोरियों की भाषा थी। उठकर चल देना आसान होता।

    वह उठी, पर बोर्ड तक गई। “भाषा बाद में। पहले पर्ची पर लिखो कि गीत में कहना क्या है।”

    “तू है किसकी तरफ़?” एक सहेली ने तुनककर पूछा।

    पर्चियाँ खुलीं। बारिश। अनानास के बाग। सरहद पर तैनात पापा। कोई पीछे न छूटे। खुम्बार ने आख़िरी पर्ची उठाकर पूछा, “बताओ, यह किस गुट की है?” दोनों तरफ़ से हाथ उठे। वही बात पाँच बच्चों ने लिखी थी।

    उन्हीं पर्चियों से गीत बना, एक अंतरा इस भाषा में, एक उसमें। शर्त यह थी कि पूरा गीत सब गाएँगे। सौरभ ने एक शब्द नौ बार गलत बोला। दसवीं बार उसी नाराज़ सहेली ने झुँझलाकर उसे सिखाया।

    छब्बीस जनवरी को सुर दो जगह भटका। पर सामने बैठे लोग बता नहीं पाए कि कौन किस गुट में था।
  en: |-
    Six days before Republic Day, Class Eight in Agartala had no song and two camps. One wanted Bengali, the other Kokborok. They had even started eating lunch apart.

    “Let’s vote,” said Sourav, who knew his side had four more.

    “Then we won’t sing,” said Khumbar’s friends, and looked at her. Kokborok was the language of her grandmother’s lullabies. Walking out would have been easy.

    She stood up, but she walked to the board. “Language later. First, everyone write down what the song should say.”

    “Whose side are you on?” a friend hissed.

    They opened the slips. Rain. Pineapple gardens. A father posted at the border. Nobody left behind. Khumbar held that one up. “Which camp wrote this?” Hands rose on both sides. Five people had written the same thing.

    They built the song from the slips, a verse in each language, on condition that everyone sang all of it. Sourav got one word wrong nine times. The tenth time, the angry friend gave in and taught him.

    On the day, they went off key twice. But nobody listening could tell who had been in which camp.
verse:
  devanagari: |-
    समानी व आकूतिः समाना हृदयानि वः ।
    समानमस्तु वो मनो यथा वः सुसहासति ॥
  translit: |-
    samānī va ākūtiḥ samānā hṛdayāni vaḥ
    samānamastu vo mano yathā vaḥ susahāsati
  wordMeanings:
    - word: समानी
      hi: एक समान
      en: shared
    - word: वः
      hi: तुम्हारा
      en: your
    - word: आकूतिः
      hi: संकल्प
      en: resolve
    - word: समाना
      hi: एक समान
      en: united
    - word: हृदयानि
      hi: हृदय
      en: hearts
    - word: वः
      hi: तुम्हारे
      en: your
    - word: समानम्
      hi: एक समान
      en: in accord
    - word: अस्तु
      hi: हो
      en: may it be
    - word: वः
      hi: तुम्हारा
      en: your
    - word: मनः
      hi: मन
      en: mind
    - word: यथा
      hi: जिससे
      en: so that
    - word: वः
      hi: तुम्हारा
      en: for you
    - word: सुसह
      hi: अच्छा साथ, मेल-जोल
      en: a good life together
    - word: असति
      hi: हो (वैदिक रूप)
      en: there may be (a Vedic form)
  meaning:
    hi: तुम्हारा संकल्प एक हो, तुम्हारे हृदय एक हों और तुम्हारा मन एक हो, जिससे तुम सब अच्छी तरह मिल-जुलकर रह सको।
    en: May your resolve be one, your hearts united and your minds in accord, so that you may live well together.
  source:
    hi: ऋग्वेद 10.191.4
    en: Rigveda 10.191.4
  edition: Shakala recension, Aufrecht's edition (mandala.sukta.verse)
reflection:
  hi: अपने किसी हाल के झगड़े को याद करो। ऐसी कौन-सी बात थी जो दोनों पक्ष चाहते थे?
  en: Think of a recent argument. What was it that both sides wanted?
practice:
  hi: आज किसी असहमति में मुझे पहले वह बात खोजनी है जिस पर हम दोनों सहमत हैं।
  en: In a disagreement today, I will first find one thing we both agree on.
homeTask:
  hi: किसी दूसरी भारतीय भाषा की एक पंक्ति सीखो और अर्थ के साथ घर में सुनाओ।
  en: Learn one line in another Indian language, and say it at home with its meaning.
questions:
  - key: q1
    prompt:
      hi: कक्षा गीत की भाषा पर दो गुटों में बँटी है। पहले क्या तय करने से दोनों को साझा उद्देश्य मिलेगा?
      en: A class is split over the language of its song. What should the two camps settle first to find a shared purpose?
    options:
      - hi: किस गुट में ज़्यादा बच्चे हैं
        en: Which camp has more people
      - hi: कौन-सी भाषा ज़्यादा पुरानी है
        en: Which language is older
      - hi: सबसे आगे कौन खड़ा होगा
        en: Who will stand in front
      - hi: गीत में कहना क्या है
        en: What the song should say
    correctIndex: 3
    explanation:
      hi: साझा उद्देश्य दिखते ही भाषा का झगड़ा सुलझाना आसान हो गया।
      en: Once they saw a shared purpose, the language question became easier.
  - key: q2
    prompt:
      hi: ऋग्वेद के “समानी व आकूतिः” में किसके एक होने की कामना है?
      en: What does the Rigveda’s “samānī va ākūtiḥ” wish to be shared?
    options:
      - hi: पहनावे के
        en: Dress
      - hi: संकल्प के
        en: Resolve
      - hi: भाषा के
        en: Language
      - hi: भोजन के
        en: Food
    correctIndex: 1
    explanation:
      hi: आकूति यानी संकल्प। अलग-अलग लोग भी एक उद्देश्य रख सकते हैं।
      en: Ākūti is resolve. People who differ can still share a purpose.
  - key: q3
    prompt:
      hi: ऋग्वेद हृदय और मन के मेल की कामना किसलिए करता है?
      en: Why does the Rigveda wish for hearts and minds to be united?
    options:
      - hi: ताकि कोई सवाल न पूछ सके
        en: So that nobody asks questions
      - hi: ताकि दूसरों को हराया जा सके
        en: So that others can be defeated
      - hi: ताकि सब मिलकर अच्छे से रहें
        en: So that all live well together
      - hi: ताकि एक ही व्यक्ति फ़ैसले करे
        en: So that one person decides all
    correctIndex: 2
    explanation:
      hi: “यथा वः सुसहासति” यानी जिससे तुम्हारा साथ रहना सुखद हो।
      en: “Yathā vaḥ susahāsati” means so that you may live well together.
  - key: q4
    prompt:
      hi: एक ही मैदान पर क्रिकेट और फ़ुटबॉल वाले रोज़ झगड़ते हैं। सबसे अच्छा हल क्या है?
      en: Cricketers and footballers quarrel daily over one ground. What is the best solution?
    options:
      - hi: साथ बैठकर बारी तय करना
        en: Agree on turns together
      - hi: बड़े गुट को मैदान दे देना
        en: Give it to the bigger group
      - hi: रोज़ पहले पहुँचकर कब्ज़ा करना
        en: Race to grab it each day
      - hi: दोनों खेल बंद करवा देना
        en: Get both games banned
    correctIndex: 0
    explanation:
      hi: दोनों खेलना चाहते हैं। मिलकर बनाया नियम दोनों निभाते हैं।
      en: Both groups want to play, and both will keep a rule they made together.
