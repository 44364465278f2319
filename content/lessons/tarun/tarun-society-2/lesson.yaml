topicId: 8
order: 2
title:
  hi: एक तंबू
  en: One tent
pictureDescription:
  hi: शिविर में तंबू के बाहर राघव केविसेली के पास खड़ा है, और केविसेली उसे घर का अचार दे रहा है।
  en: Outside their tent at camp, Keviselie offers Raghav some pickle from home.
story:
  hi: |-
    दिल्ली के राष्ट्रीय कैडेट शिविर में कानपुर के राघव को तीन दिन में टोली मिल गई। टोली का सरदार विक्रांत था, और हर मज़ाक का निशाना केविसेली। उसकी हिंदी, उसकी आँखें, कोहिमा से आया उसका बाँस का अचार।

    “भारत आने का वीज़ा मिल गया था?” विक्रांत ने खाने पर पूछा। सब हँसे। राघव भी हँसा।

    रात को तंबू में केविसेली जूते चमका रहा था। उसके बक्से में वर्दी वाले एक आदमी की तस्वीर थी। “पापा हैं। सियाचिन में रहे हैं,” उसने कहा। फिर बोला, “हिंदी मेरी चौथी भाषा है। तुम्हें कितनी आती हैं?”

    “डेढ़,” राघव ने कहा। उसे नींद नहीं आई। पहले वह इस पर शर्मिंदा हुआ कि एक फ़ौजी के बेटे पर हँसा। फिर इस पर कि उसे तस्वीर की ज़रूरत क्यों पड़ी। उससे तो आज तक किसी ने भारतीय होने का सबूत नहीं माँगा था।

    अगले दिन वही मज़ाक हुआ। राघव का गला सूख रहा था। “बस कर, विक्रांत। कल मैं भी हँसा था, और गलत हँसा था।” मेज़ पर सन्नाटा छा गया। शिविर के बाकी दिन टोली ने उसके लिए जगह नहीं रखी।

    केविसेली ने धन्यवाद नहीं कहा। “तुम्हें चार दिन लगे,” वह बोला। पर शाम को तंबू के बाहर उसने अचार की शीशी बढ़ाई। “और मेरा नाम पूरा बोलना सीखो।” राघव तीसरी बार में सही बोल पाया।
  en: |-
    At the national cadet camp in Delhi, Raghav from Kanpur quickly found a gang. Its leader was Vikrant, and its favourite joke was Keviselie: his Hindi, his eyes, his bamboo shoot pickle from Kohima.

    “Did you need a visa for India?” Vikrant asked at dinner. Everyone laughed. So did Raghav.

    That night in their tent, Keviselie was polishing his boots. In his trunk was a photograph of a soldier. “My father. He served on Siachen,” he said. And then, “Hindi is my fourth language. How many do you speak?”

    “One and a half,” said Raghav. He lay awake, ashamed first of laughing at a soldier’s son, and then of having needed the photograph. Nobody had ever asked him to prove that he was Indian.

    Next day the joke came round again. Raghav’s mouth was dry. “Stop it, Vikrant. I laughed yesterday, and I was wrong.” The table went silent. For the rest of the camp, nobody saved him a seat.

    Keviselie did not thank him. “It took you four days,” he said. But that evening, outside the tent, he held out the pickle jar. “And learn to say my whole name.” Raghav got it right on the third try.
verse:
  devanagari: |-
    जनं बिभ्रती बहुधा विवाचसं
    नानाधर्माणं पृथिवी यथौकसम् ।
    सहस्रं धारा द्रविणस्य मे दुहां
    ध्रुवेव धेनुरनपस्फुरन्ती ॥
  translit: |-
    janaṃ bibhratī bahudhā vivācasaṃ
    nānādharmāṇaṃ pṛthivī yathaukasam
    sahasraṃ dhārā draviṇasya me duhāṃ
    dhruveva dhenuranapasphurantī
  wordMeanings:
    - word: जनम्
      hi: जनसमुदाय को
      en: people
    - word: बिभ्रती
      hi: धारण करती हुई
      en: bearing
    - word: बहुधा
      hi: अनेक प्रकार से
      en: in many ways
    - word: विवाचसम्
      hi: अलग-अलग भाषाएँ बोलने वाले
      en: of different languages
    - word: नानाधर्माणम्
      hi: अनेक धर्मों और रीतियों वाले
      en: of many customs and ways of life
    - word: पृथिवी
      hi: पृथ्वी
      en: the Earth
    - word: यथौकसम्
      hi: अपने-अपने निवास के अनुसार
      en: each according to their home
    - word: सहस्रम्
      hi: हज़ार
      en: a thousand
    - word: धाराः
      hi: धाराएँ
      en: streams
    - word: द्रविणस्य
      hi: धन की
      en: of wealth
    - word: मे
      hi: मेरे लिए
      en: for me
    - word: दुहाम्
      hi: दूध की तरह बहाए
      en: may she yield, like milk
    - word: ध्रुवा
      hi: स्थिर खड़ी
      en: steady
    - word: इव
      hi: के समान
      en: like
    - word: धेनुः
      hi: दुधारू गाय
      en: a milch cow
    - word: अनपस्फुरन्ती
      hi: न बिदकने वाली
      en: that does not kick or pull away
  meaning:
    hi: यह पृथ्वी अलग-अलग भाषाएँ बोलने वाले और अनेक धर्मों-रीतियों को मानने वाले लोगों को उनके अपने-अपने निवास के अनुसार धारण करती है। स्थिर खड़ी, न बिदकने वाली गाय की तरह वह मेरे लिए समृद्धि की हज़ार धाराएँ बहाए।
    en: The Earth bears people of many languages and many ways of life, each according to their home. Like a steady cow that never pulls away, may she pour out for me a thousand streams of wealth.
  source:
    hi: अथर्ववेद 12.1.45 (भूमिसूक्त)
    en: Atharvaveda 12.1.45 (Bhumi Sukta)
  edition: Shaunaka recension
  context:
    hi: यह मंत्र अथर्ववेद के भूमिसूक्त का है, जो पर्वतों, नदियों, वनस्पतियों और सब प्राणियों को धारण करने वाली धरती की स्तुति है। यहाँ भाषाओं और रीतियों की भिन्नता उसी धरती के वर्णन का हिस्सा है। सूक्त आधुनिक राष्ट्रों से बहुत पुराना है, और इसमें “धर्म” का आशय रीति और आचार से है।
    en: This verse is from the Atharvaveda’s Bhumi Sukta, a hymn to the Earth who carries mountains, rivers, plants and all creatures. Differences of speech and custom are part of its description of her. The hymn is far older than modern nations, and “dharma” here refers to custom and way of life.
reflection:
  hi: “भारतीय” सुनकर तुम्हारे मन में कैसा चेहरा, भाषा और खाना आता है? उस तस्वीर से कौन छूट जाता है?
  en: What face, language and food come to mind when you hear “Indian”? Who is missing from that picture?
practice:
  hi: आज मुझे किसी दूसरी भाषा वाले साथी का नाम और अभिवादन सही बोलना सीखना है।
  en: Today I will learn to say correctly the name and greeting of someone who speaks another language.
homeTask:
  hi: भारत के किसी ऐसे राज्य के बारे में, जिसे तुम कम जानते हो, परिवार को तीन बातें बताओ।
  en: Tell your family three things about an Indian state that you know little about.
questions:
  - key: q1
    prompt:
      hi: राघव को नागा साथी पर हँसने की शर्म तब आती है जब पता चलता है कि उसके पिता फ़ौजी हैं। इस सोच में क्या कमी है?
      en: Raghav regrets mocking a Naga cadet only on learning that the boy’s father is a soldier. What is lacking in that thought?
    options:
      - hi: उसे पहले इस बात की जाँच करनी चाहिए थी
        en: He should have verified it first
      - hi: सम्मान के लिए सबूत नहीं लगना चाहिए
        en: Respect should need no proof
      - hi: मज़ाक पीठ पीछे करना चाहिए था
        en: He should have joked in private
      - hi: सम्मान अच्छी हिंदी से मिलना चाहिए
        en: Respect should depend on fluency
    correctIndex: 1
    explanation:
      hi: पिता कुछ भी करते हों, साथी उतना ही भारतीय और उतने ही सम्मान का हक़दार है।
      en: Whatever his father does, the cadet is just as Indian and deserves the same respect.
  - key: q2
    prompt:
      hi: भूमिसूक्त में “विवाचसम्” कैसे लोगों के लिए आया है?
      en: In the Bhumi Sukta, which people are called “vivācasam”?
    options:
      - hi: आपस में विवाद करते रहने वाले
        en: Those who are always quarrelling
      - hi: मौन का व्रत रखने वाले
        en: Those under a vow of silence
      - hi: वेद का पाठ करने वाले
        en: Those who recite the Veda
      - hi: अलग-अलग भाषाएँ बोलने वाले
        en: Those who speak different languages
    correctIndex: 3
    explanation:
      hi: मंत्र कहता है कि धरती अनेक बोलियों और अनेक रीतियों वाले लोगों को धारण करती है।
      en: The verse says that the Earth carries people of many tongues and many customs.
  - key: q3
    prompt:
      hi: अनेक भाषाओं के लोगों को धारण करने वाली धरती की तुलना अथर्ववेद किससे करता है?
      en: To what does the Atharvaveda compare the Earth who bears people of many languages?
    options:
      - hi: यात्रियों से भरी बड़ी नाव से
        en: A crowded ferry
      - hi: स्थिर खड़ी दुधारू गाय से
        en: A steady milk cow
      - hi: घनी छाया वाले बरगद से
        en: A shady banyan tree
      - hi: कई रंगों के वस्त्र से
        en: A many-coloured cloth
    correctIndex: 1
    explanation:
      hi: “ध्रुवेव धेनुः”। वह न बिदकने वाली गाय की तरह समृद्धि की हज़ार धाराएँ देती है।
      en: '“Dhruveva dhenuḥ”: like a cow that does not pull away, she gives a thousand streams of wealth.'
  - key: q4
    prompt:
      hi: दोस्त नई छात्रा के लहजे की नकल उतार रहे हैं और वह असहज है। उसे अपनापन किससे मिलेगा?
      en: Your friends mimic a new student’s accent, and she is uncomfortable. What would help her belong?
    options:
      - hi: उसे लहजा बदलने की सलाह देना
        en: Advising her to change her accent
      - hi: उसे समझाना कि यह तो बस हल्का मज़ाक है
        en: Telling her it is only a joke
      - hi: दोस्तों को टोकना और उसे साथ बिठाना
        en: Objecting, and including her
      - hi: ख़ुद न हँसना, पर चुप रहना
        en: Keeping quiet without laughing
    correctIndex: 2
    explanation:
      hi: बदलना मज़ाक उड़ाने वालों को है। चुप्पी या सलाह सारा बोझ उसी पर छोड़ देती है।
      en: It is the mockery that needs to change. Silence or advice leaves the whole burden on her.
