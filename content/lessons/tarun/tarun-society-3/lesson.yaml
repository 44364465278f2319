topicId: 8
order: 3
title:
  hi: कतार में पीछे
  en: Further down the queue
pictureDescription:
  hi: बारिश में दुकान के सामने देबोजीत फ़ोन पर माँ से बात करते हुए कतार में खड़ी महिला को देख रहा है।
  en: At a shop in the rain, Debojit phones his mother and looks at the woman queuing behind him.
story:
  hi: |-
    बराक का पानी सिलचर की सड़कों तक आ गया था। माँ ने देबोजीत को पाँच हज़ार रुपये दिए। “जितना चावल और मोमबत्ती मिले, सब उठा ला। पता नहीं रास्ता कब खुले।”

    ऊँची सड़क पर एक ही दुकान खुली थी। उसकी बारी आई, तो चावल की चार बोरियाँ बची थीं। “चारों दे दीजिए,” उसने कहा। दुकानदार ने कंधे उचकाए। पैसे पूरे थे, और वह पहले आया था।

    नोट गिनते हुए उसकी नज़र पीछे गई। बारिश में कोई बीस लोग खड़े थे। ठीक पीछे वाली औरत की मुट्ठी में सौ का एक भीगा नोट था। वह कुछ बोली नहीं, बस बोरियाँ देखती रही।

    उसने फ़ोन लगाया। “माँ, घर में कितना चावल है?”

    “हफ़्ते भर का। क्यों?”

    “एक बोरी से दस दिन और निकल जाएँगे। यहाँ लोगों के पास आज रात का नहीं है।”

    “और पानी महीना भर न उतरा, तो? तेरी दादी को क्या खिलाऊँगी?” इसका जवाब उसके पास नहीं था। लंबी चुप्पी के बाद माँ बोलीं, “एक ले आ।” दुकानदार ने बाकी तीन खोलकर तराज़ू उठा लिया।

    रास्ता बीस दिन बाद खुला। आख़िरी चार दिन घर में पतला माँड़-भात बना, और देबोजीत अपना हिस्सा दादी की ओर सरकाता रहा। माँ ने एक बार कहा, “दो तो ले ही आता।” फिर थोड़ी देर बाद पूछा, “उस औरत को मिल गया था न?”
  en: |-
    The Barak river had reached the streets of Silchar. Debojit’s mother gave him five thousand rupees. “Get all the rice and candles you can. Who knows when the road will open?”

    One shop was trading, on high ground. When his turn came, four sacks of rice were left. “All four,” he said. The shopkeeper shrugged. The boy had the money, and had come first.

    Counting the notes, he glanced back. Twenty people stood in the rain. The woman behind him held one wet hundred-rupee note. She said nothing. She only watched the sacks.

    He rang home. “Ma, how much rice do we have?”

    “A week’s worth. Why?”

    “One sack gives us ten more days. People here have none for tonight.”

    “And if the water stays a month? What do I feed your grandmother?” He had no answer. After a long silence she said, “Bring one.” The shopkeeper slit open the other three and reached for his scales.

    The road opened after twenty days. For the last four they ate thin gruel, and Debojit kept sliding his share towards his grandmother. “You might have brought two,” his mother said once. A little later she asked, “That woman did get some, didn’t she?”
verse:
  devanagari: |-
    यावद्भ्रियेत जठरं तावत्स्वत्वं हि देहिनाम् ।
    अधिकं योऽभिमन्येत स स्तेनो दण्डमर्हति ॥
  translit: |-
    yāvadbhriyeta jaṭharaṃ tāvatsvatvaṃ hi dehinām
    adhikaṃ yo'bhimanyeta sa steno daṇḍamarhati
  wordMeanings:
    - word: यावत्
      hi: जितने से
      en: as much as
    - word: भ्रियेत
      hi: भर जाए
      en: would be filled
    - word: जठरम्
      hi: पेट
      en: the stomach
    - word: तावत्
      hi: उतने पर
      en: that much
    - word: स्वत्वम्
      hi: अपना अधिकार
      en: rightful ownership
    - word: हि
      hi: ही
      en: only
    - word: देहिनाम्
      hi: प्राणियों का
      en: of living beings
    - word: अधिकम्
      hi: उससे अधिक को
      en: more than that
    - word: यः
      hi: जो
      en: whoever
    - word: अभिमन्येत
      hi: अपना माने
      en: claims as their own
    - word: सः
      hi: वह
      en: that person
    - word: स्तेनः
      hi: चोर
      en: a thief
    - word: दण्डम्
      hi: दण्ड के
      en: punishment
    - word: अर्हति
      hi: योग्य है
      en: deserves
  meaning:
    hi: 'नारद युधिष्ठिर को गृहस्थ का धर्म बताते हैं: प्राणियों का अधिकार उतने पर ही है, जितने से उनका पेट भर जाए। जो उससे अधिक को अपना मानता है, वह चोर है और दण्ड के योग्य है।'
    en: "Narada explains a householder's duty to Yudhishthira: Living beings have a right to only as much as fills their stomach. Whoever claims more than that as their own is a thief and deserves punishment."
  source:
    hi: श्रीमद्भागवत 7.14.8
    en: Bhagavata Purana 7.14.8
  edition: Standard skandha.adhyaya.verse numbering
  context:
    hi: भागवत के सातवें स्कंध में युधिष्ठिर नारद से पूछते हैं कि घर-गृहस्थी में रहने वाला मनुष्य ऊँची गति कैसे पाए। यह श्लोक उसी उत्तर का हिस्सा है, यानी संन्यासियों के लिए नहीं, परिवार वालों के लिए कहा गया है। अगला श्लोक पशु-पक्षियों को भी अपनी संतान की तरह देखने को कहता है।
    en: In the seventh book of the Bhagavata, Yudhishthira asks Narada how a person with a home and family can reach the highest goal. This verse is part of the answer, so it is addressed to householders, not to monks. The next verse asks them to regard even animals and birds as their own children.
reflection:
  hi: तुम्हारे लिए “काफ़ी” कितना है? तुम्हारे पास क्या ज़रूरत के कारण है, और क्या सिर्फ़ इस डर से कि कहीं कम न पड़ जाए?
  en: How much is enough for you? What do you keep out of need, and what only out of fear of running short?
practice:
  hi: आज मुझे अपनी ज़रूरत से ज़्यादा रखी एक चीज़ किसी ऐसे को देनी है जिसके वह काम आए।
  en: Today I will give one thing I have in excess to someone who can use it.
homeTask:
  hi: परिवार से पूछकर घर की तीन ऐसी अच्छी चीज़ें, जो काम नहीं आ रहीं, बाँटने के लिए निकालो।
  en: With your family’s agreement, set aside three good but unused things to give away.
questions:
  - key: q1
    prompt:
      hi: बाढ़ में देबोजीत दुकान का सारा चावल ख़रीद सकता है, पर एक ही बोरी लेता है। वह क्या समझ गया है?
      en: In a flood, Debojit can afford all the rice in the shop but takes one sack. What has he understood?
    options:
      - hi: बाढ़ का पानी कल तक ज़रूर उतर जाएगा
        en: The flood is sure to end tomorrow
      - hi: आगे के लिए कुछ भी रखना गलत है
        en: Keeping any reserve is wrong
      - hi: जो उसके लिए फ़ालतू है, वह किसी की ज़रूरत है
        en: His surplus is another family’s need
      - hi: चावल जल्दी ही सस्ता हो जाएगा
        en: Rice will soon be cheaper
    correctIndex: 2
    explanation:
      hi: वह अपने घर की ज़रूरत का ध्यान रखता है, पर पैसे को दूसरों का हिस्सा लेने का हक़ नहीं मानता।
      en: He provides for his family, but does not treat money as a right to everyone else’s share.
  - key: q2
    prompt:
      hi: भागवत में नारद के अनुसार प्राणी का अधिकार कितने पर है?
      en: According to Narada in the Bhagavata, to how much does a living being have a right?
    options:
      - hi: जितने से पेट भर जाए
        en: As much as fills the stomach
      - hi: जितना वह कमा सके
        en: As much as they can earn
      - hi: जितना विरासत में मिले
        en: As much as they have inherited
      - hi: जितना वह सँभाल सके
        en: As much as they can guard
    correctIndex: 0
    explanation:
      hi: “यावद्भ्रियेत जठरम्”। नारद अधिकार को ज़रूरत से नापते हैं और उससे अधिक पर दावे को चोरी कहते हैं।
      en: '“Yāvad bhriyeta jaṭharam”: Narada measures the right by need, and calls a claim to more theft.'
  - key: q3
    prompt:
      hi: ज़रूरत से अधिक पर दावा न करने की सीख देते समय नारद किसका धर्म समझा रहे हैं?
      en: When Narada warns against claiming more than one needs, whose duties is he explaining?
    options:
      - hi: संन्यासी का
        en: A wandering monk’s
      - hi: सैनिक का
        en: A soldier’s
      - hi: विद्यार्थी का
        en: A student’s
      - hi: गृहस्थ का
        en: A householder’s
    correctIndex: 3
    explanation:
      hi: यह बात उन्हीं से कही गई है जो कमाते हैं, घर चलाते हैं और संग्रह कर सकते हैं।
      en: It is addressed to the very people who earn, run homes and are able to accumulate.
  - key: q4
    prompt:
      hi: शहर में एक ज़रूरी दवा की कमी है और तुम्हारे घर में उसका एक मरीज़ है। ज़िम्मेदार ख़रीद कौन-सी है?
      en: A vital medicine is scarce, and someone in your home needs it. What is the responsible purchase?
    options:
      - hi: पर्चे में लिखी मात्रा लेना
        en: The prescribed amount
      - hi: दुकान का सारा माल ले लेना
        en: The shop’s entire stock
      - hi: बाद में बेचने के लिए कुछ और लेना
        en: Some extra to resell
      - hi: दूसरों की ख़ातिर बिल्कुल न लेना
        en: None, for others’ sake
    correctIndex: 0
    explanation:
      hi: अपनी सच्ची ज़रूरत पूरी करना उचित है। उससे ज़्यादा जमा करना दूसरे मरीज़ों का हिस्सा छीनता है।
      en: Meeting a real need is right. Hoarding beyond it takes from other patients.
