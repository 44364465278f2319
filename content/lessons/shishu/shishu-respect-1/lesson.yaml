topicId: 3
order: 1
title:
  hi: दो गिलास पानी
  en: Two glasses of water
pictureDescription:
  hi: गुड़िया थके हुए अम्मा और बाबूजी के लिए थाली में दो गिलास पानी लाई है।
  en: Gudiya brings two glasses of water to her tired Amma and Babuji.
story:
  hi: |-
    चूँ-चर्र, चूँ-चर्र। सब्ज़ी का ठेला लौट आया। अम्मा और बाबूजी दिन भर बनारस की गलियों में घूमे थे।

    गुड़िया गिट्टे खेल रही थी। अगली बारी उसी की थी! पर उसने अम्मा के माथे पर पसीना देखा।

    वह मटके तक दौड़ी। एक गिलास अम्मा का। एक गिलास बाबूजी का।

    गट, गट, गट। “आहा!”

    बारी निकल गई। गुड़िया दोनों के बीच बैठ गई।
  en: |-
    Creak, creak. The vegetable cart was home. Amma and Babuji had pushed it around Varanasi all day.

    Gudiya was playing pebbles. Her turn was next! But she saw the sweat on Amma’s forehead.

    She ran to the water pot. One glass for Amma. One for Babuji.

    Gulp, gulp, gulp. “Aah!”

    Gudiya missed her turn. She snuggled in between them.
verse:
  devanagari: |-
    मातृदेवो भव ।
    पितृदेवो भव ।
  translit: |-
    mātṛdevo bhava
    pitṛdevo bhava
  wordMeanings:
    - word: मातृदेवः
      hi: माँ को देवता मानने वाले
      en: one who honours Mother as divine
    - word: भव
      hi: बनो
      en: be
    - word: पितृदेवः
      hi: पिता को देवता मानने वाले
      en: one who honours Father as divine
    - word: भव
      hi: बनो
      en: be
  meaning:
    hi: माँ को देवता जैसा आदर दो। पिता को देवता जैसा आदर दो।
    en: Honour your mother as you would God. Honour your father as you would God.
  source:
    hi: तैत्तिरीय उपनिषद् 1.11.2
    en: Taittiriya Upanishad 1.11.2
  edition: Advaita Sharada text; valli.anuvaka.section (valli 1 is the Shikshavalli)
practice:
  hi: आज मुझे घर के बड़ों को पानी लाकर देना है।
  en: Today I will bring water for the grown-ups at home.
homeTask:
  hi: घर के बड़े काम से लौटें, तो उन्हें पानी दो।
  en: Bring a glass of water when a grown-up finishes work.
questions:
  - key: q1
    prompt:
      hi: गुड़िया के अम्मा-बाबूजी की तरह तुम्हारे बड़े थककर लौटे हैं। क्या करना ठीक है?
      en: Like Gudiya’s parents, your grown-ups come home tired. What should you do?
    options:
      - hi: पानी लाकर देना
        en: Bring them water
        picture: bring-water
      - hi: अपना खेल खेलते रहना
        en: Carry on with your game
        picture: play-alone
      - hi: खिलौना माँगना
        en: Ask them for a toy
        picture: demand-toy
    correctIndex: 0
    explanation:
      hi: थके माता-पिता का ध्यान रखना भी उनका आदर है।
      en: Caring for tired parents is one way to honour them.
  - key: q2
    prompt:
      hi: “मातृदेवो भव, पितृदेवो भव” किनका आदर सिखाता है?
      en: “Matridevo bhava, pitridevo bhava” tells us to honour whom?
    options:
      - hi: दोस्तों का
        en: Our friends
        picture: two-friends
      - hi: माता-पिता का
        en: Parents
        picture: parents
      - hi: दुकानदार का
        en: The shopkeeper
        picture: shopkeeper
    correctIndex: 1
    explanation:
      hi: मातृ यानी माँ, और पितृ यानी पिता।
      en: Matri means mother, and pitri means father.
  - key: q3
    prompt:
      hi: पापा सिरदर्द में आराम कर रहे हैं। तुम्हें क्या करना चाहिए?
      en: Papa is resting with a headache. What should you do?
    options:
      - hi: गाना बजाकर नाचना
        en: Dance to loud music
        picture: dance
      - hi: तेज़ टीवी चलाना
        en: Turn up the television
        picture: watch-tv
      - hi: चुपचाप किताब पढ़ना
        en: Sit and read a book quietly
        picture: read
    correctIndex: 2
    explanation:
      hi: शोर नहीं होगा, तो पापा को आराम मिलेगा।
      en: A quiet house lets Papa rest.
