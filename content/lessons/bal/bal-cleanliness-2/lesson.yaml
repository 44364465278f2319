topicId: 4
order: 2
title:
  hi: छींक कितनी दूर जाती है
  en: How far a sneeze flies
pictureDescription:
  hi: शिक्षिका बोतल से पानी की फुहार छोड़ रही हैं और रयान कोहनी में छींकना दिखा रहा है।
  en: The teacher sprays a mist of water while Rayan shows how to sneeze into an elbow.
story:
  hi: |-
    सोमवार को रयान छींका। बुधवार को उसके पास बैठने वाली दिव्या। शुक्रवार तक पूरी बेंच नाक सुड़क रही थी। “मंगलूरु की बारिश का कसूर है,” रयान बोला।

    टीचर ने दूर फ़र्श पर अखबार बिछाया और पानी की बोतल से फुहार छोड़ी। फुस्स! अखबार पर छींटे ही छींटे। “छींक भी ऐसे ही उड़ती है, कीटाणु साथ लेकर।” फिर उन्होंने बोतल के आगे रूमाल रखा। इस बार एक बूँद भी नहीं पहुँची।

    रयान को अपनी खुली, ज़ोरदार छींक पर बड़ा नाज़ था। उसने दिव्या की लाल नाक देखी और झेंप गया। “और रूमाल न हो, तो?” “तो कोहनी तो है!”

    रयान ने बाँह मोड़कर मुँह छिपाया, जैसे जादूगर चोगा लपेटता है। “देखो, छींक गायब!” अगले हफ़्ते तक कक्षा में तीस जादूगर थे।
  en: |-
    On Monday, Rayan sneezed. On Wednesday, so did Divya, who sat beside him. By Friday the whole bench was sniffling. “Blame the Mangaluru rain,” said Rayan.

    Their teacher spread a newspaper some way off and squeezed a spray bottle. Spots appeared all over it. “A sneeze flies like that, carrying germs.” Then she held a handkerchief over the nozzle. Not one drop got through.

    Rayan had been rather proud of his big, open sneezes. He looked at Divya’s red nose and felt sorry. “What if I have no handkerchief?” “You always have an elbow!”

    Rayan swept his arm across his face like a magician with a cloak. “Watch the sneeze vanish!” By the next week, the class had thirty magicians.
verse:
  devanagari: नासंवृतमुखः कुर्यात् क्षुतिहास्यविजृम्भणम् ।
  translit: nāsaṃvṛtamukhaḥ kuryāt kṣutihāsyavijṛmbhaṇam
  wordMeanings:
    - word: न
      hi: नहीं
      en: not
    - word: असंवृत-मुखः
      hi: बिना मुँह ढके
      en: with the mouth uncovered
    - word: कुर्यात्
      hi: करना चाहिए
      en: one should do
    - word: क्षुति-हास्य-विजृम्भणम्
      hi: छींकना, हँसना और जम्हाई लेना
      en: sneezing, laughing and yawning
  meaning:
    hi: मुँह ढके बिना न छींको, न ठहाका लगाओ और न जम्हाई लो।
    en: Do not sneeze, laugh out loud or yawn without covering your mouth.
  source:
    hi: अष्टाङ्गहृदय, सूत्रस्थान 2.35
    en: Ashtanga Hridaya, Sutrasthana 2.35
  edition: GRETIL e-text numbering; adhyaya.verse, second half
practice:
  hi: आज छींकते, खाँसते या जम्हाई लेते समय मुझे मुँह ढकना है।
  en: Today I will cover my mouth whenever I sneeze, cough or yawn.
homeTask:
  hi: जेब में साफ़ रूमाल रखो और घर में सबको कोहनी में छींकना सिखाओ।
  en: Put a clean handkerchief in your pocket, and teach the family to sneeze into an elbow.
questions:
  - key: q1
    prompt:
      hi: टीचर ने पानी की फुहार छोड़ी, तो दूर रखा अखबार भीग गया। इससे छींक के बारे में क्या समझ आता है?
      en: A teacher sprays water, and drops land on a distant newspaper. What does this show about a sneeze?
    options:
      - hi: वह बारिश से ही आती है
        en: It is always caused by rain
      - hi: उसकी बूँदें दूर जाती हैं
        en: Its droplets spread far
      - hi: उसकी बूँदें नाक के पास रहती हैं
        en: Its droplets stay by the nose
      - hi: उससे हवा साफ़ होती है
        en: It makes the air cleaner
    correctIndex: 1
    explanation:
      hi: फुहार की तरह छींक की बूँदें भी दूसरों तक पहुँचती हैं।
      en: Like the spray, the droplets of a sneeze reach other people.
  - key: q2
    prompt:
      hi: '“नासंवृतमुखः”: छींकते या जम्हाई लेते समय क्या करना चाहिए?'
      en: '“Nāsaṃvṛtamukhaḥ”: what should we do when we sneeze or yawn?'
    options:
      - hi: आँखें ढकना
        en: Cover the eyes
      - hi: ऊपर देखना
        en: Look at the ceiling
      - hi: मुँह ढकना
        en: Cover the mouth
      - hi: साँस रोकना
        en: Hold the breath
    correctIndex: 2
    explanation:
      hi: असंवृत-मुख यानी बिना ढका मुँह। ऐसे छींकने को मना किया गया है।
      en: Asaṃvṛta-mukha is an uncovered mouth, which we are told to avoid.
  - key: q3
    prompt:
      hi: “क्षुति-हास्य-विजृम्भणम्” में छींक और हँसी के साथ तीसरी चीज़ क्या है?
      en: “Kṣuti-hāsya-vijṛmbhaṇam” names sneezing, laughing and what else?
    options:
      - hi: जम्हाई
        en: Yawning
      - hi: हिचकी
        en: Hiccuping
      - hi: सीटी
        en: Whistling
      - hi: खर्राटे
        en: Snoring
    correctIndex: 0
    explanation:
      hi: विजृम्भण यानी जम्हाई। उस समय भी मुँह ढकना चाहिए।
      en: Vijṛmbhaṇa is a yawn, which should be covered too.
  - key: q4
    prompt:
      hi: छींक हथेली में आ गई और अब खाना बाँटना है। पहले क्या करना चाहिए?
      en: You sneezed into your palm and are about to share food. What comes first?
    options:
      - hi: कपड़ों से हाथ पोंछना
        en: Wiping hands on your clothes
      - hi: फूँककर हाथ सुखाना
        en: Blowing your hands dry
      - hi: दोनों हाथ रगड़ लेना
        en: Rubbing your hands together
      - hi: साबुन से हाथ धोना
        en: Washing your hands with soap
    correctIndex: 3
    explanation:
      hi: हथेली के कीटाणु छूने से फैलते हैं। साबुन उन्हें हटा देता है।
      en: Germs on a palm spread by touch, and soap removes them.
