topicId: 5
order: 3
title:
  hi: डाक वाली चढ़ाई
  en: The postwoman’s hill
pictureDescription:
  hi: सुबह की पहाड़ी पगडंडी पर दीपक दौड़ रहा है और डाक का थैला लिए कमला ताई हाथ हिला रही हैं।
  en: Deepak runs along a hill path at sunrise as Kamla, the postwoman, waves to him.
story:
  hi: |-
    ज़िले की दौड़ में दीपक इतना पीछे रहा कि उसके पहुँचने तक कुर्सियाँ समेटी जा रही थीं। किसी ने इसका वीडियो बनाकर उस पर कछुआ चिपका दिया। अल्मोड़ा से गाँव लौटकर उसने जूते खाट के नीचे सरका दिए।

    अब सुबहें खिड़की पर कटतीं। वहीं से उसने देखा कि कमला ताई डाक का थैला लिए रोज़ सामने की चढ़ाई चढ़ती हैं। धूप में भी, पाले में भी। ओले पड़े, उस दिन भी।

    एक दिन उसने पूछ लिया, “ताई, थकती नहीं हो?”

    “रोज़ थकती हूँ।” उन्होंने थैले से एक तिमला निकालकर उसे दिया। जंगली अंजीर शहद जैसा मीठा था। “ऊपर तीसरे मोड़ पर पके हैं। खिड़की से नहीं दिखते।”

    “मैं सबसे आख़िर में आया था।”

    “मैं तो बाईस साल से अकेली चढ़ रही हूँ। पहली भी मैं, आख़िरी भी मैं।”

    अगली सुबह वह पहले मोड़ तक दौड़ा और हाँफ गया। बस अड्डे से लड़कों ने आवाज़ लगाई, “ओ कछुए!” वह अगले दिन भी गया। तीसरे मोड़ तक बिना रुके पहुँचने में उसे पाँच हफ़्ते लगे।

    अगले साल वह चालीस में तेईसवाँ आया। इसका किसी ने वीडियो नहीं बनाया। दूसरे दिन सूरज निकला, तो दीपक चौथे मोड़ पर था।
  en: |-
    Deepak finished so far behind in the district race that they were already stacking the chairs. Someone filmed it and added a tortoise. Back in his village near Almora, he pushed his shoes under the bed.

    Now he spent his mornings at the window. From there he noticed Kamla, the postwoman, climbing the hill with her mailbag. She climbed in sunshine and in frost. She climbed on the day it hailed.

    “Don’t you get tired, Aunty?” he finally asked.

    “Every day.” She fished a wild fig out of her bag. It was as sweet as honey. “They’re ripe up at the third bend. You can’t see them from a window.”

    “I came last, you know.”

    “I’ve climbed alone for twenty-two years. I come first and last.”

    Next morning he ran to the first bend and doubled over. “Go, tortoise!” yelled the boys at the bus stop. He went again the day after. Reaching the third bend without stopping took five weeks.

    The following year he came twenty-third out of forty. Nobody filmed it. When the sun rose next day, Deepak was at the fourth bend.
verse:
  devanagari: |-
    चरन्वै मधु विन्दति चरन्स्वादुमुदुम्बरम् ।
    सूर्यस्य पश्य श्रेमाणं यो न तन्द्रयते चरन् ॥
    चरैवेति ॥
  translit: |-
    caranvai madhu vindati caransvādumudumbaram
    sūryasya paśya śremāṇaṃ yo na tandrayate caran
    caraiveti
  wordMeanings:
    - word: चरन्
      hi: चलता हुआ व्यक्ति
      en: one who keeps moving
    - word: वै
      hi: ही
      en: indeed
    - word: मधु
      hi: शहद
      en: honey
    - word: विन्दति
      hi: पाता है
      en: finds
    - word: चरन्
      hi: चलता हुआ व्यक्ति
      en: one who keeps moving
    - word: स्वादुम्
      hi: मीठा
      en: sweet
    - word: उदुम्बरम्
      hi: गूलर का फल
      en: the cluster fig
    - word: सूर्यस्य
      hi: सूर्य की
      en: of the sun
    - word: पश्य
      hi: देखो
      en: look at
    - word: श्रेमाणम्
      hi: श्रेष्ठता को
      en: the excellence
    - word: यः
      hi: जो
      en: who
    - word: न
      hi: नहीं
      en: does not
    - word: तन्द्रयते
      hi: आलस करता है
      en: grow weary
    - word: चरन्
      hi: चलते हुए
      en: while moving
    - word: चर
      hi: चलते रहो
      en: keep moving
    - word: एव
      hi: ही
      en: just
    - word: इति
      hi: ऐसा (कहा)
      en: thus (he said)
  meaning:
    hi: चलते रहने वाला ही शहद पाता है, चलते रहने वाला ही गूलर का मीठा फल पाता है। सूर्य की श्रेष्ठता देखो, जो चलते हुए कभी आलस नहीं करता। इसलिए चलते ही रहो।
    en: It is the one who keeps moving who finds honey, who finds the sweet fig. Look at the excellence of the sun, which never wearies on its way. So keep moving.
  source:
    hi: ऐतरेय ब्राह्मण 7.15
    en: Aitareya Brahmana 7.15
  edition: Panchika.khanda numbering; 33.3 by adhyaya, as in the e-text
  variantNote: 'Sandhi only: the e-text has चरन्त्स्वादुम्, with the optional inserted त्, and joins the refrain to the verse as चरंश्चरैवेति; the popular printing has चरन्स्वादुम् and sets चरैवेति apart.'
reflection:
  hi: अगर न कोई देखे, न इनाम मिले, तब भी तुम कौन-सा काम रोज़ करना चाहोगे?
  en: What would you keep doing every day even with no audience and no prize?
practice:
  hi: आज मुझे अपने चुने हुए अभ्यास को पंद्रह मिनट देने हैं, मन हो या न हो।
  en: Today I will give fifteen minutes to my chosen practice, whether or not I feel like it.
homeTask:
  hi: पंद्रह मिनट कसरत या किसी हुनर का अभ्यास करो और घर के कैलेंडर पर निशान लगाओ।
  en: Exercise or practise a skill for fifteen minutes, and mark the day on the family calendar.
questions:
  - key: q1
    prompt:
      hi: दौड़ में आख़िरी आए दीपक ने रोज़ पहाड़ चढ़ने वाली डाकिया ताई से क्या सीखा?
      en: Deepak came last in a race. What did he learn from the postwoman who climbed the hill daily?
    options:
      - hi: पहाड़ का छोटा रास्ता पकड़ना
        en: To take a shortcut up the hill
      - hi: अच्छे मौसम में ही अभ्यास करना
        en: To train only in good weather
      - hi: थकान के बावजूद रोज़ चलते रहना
        en: To keep going, tired or not
      - hi: जीत पक्की हो तभी दौड़ना
        en: To race only when sure to win
    correctIndex: 2
    explanation:
      hi: ताई रोज़ थकती थीं, फिर भी हर मौसम में चढ़ती थीं।
      en: She got tired every day and still climbed in every season.
  - key: q2
    prompt:
      hi: ऐतरेय ब्राह्मण के “चरैवेति” का संदेश क्या है?
      en: What is the message of “caraiveti” in the Aitareya Brahmana?
    options:
      - hi: सबसे आगे रहो
        en: Always be first
      - hi: चलते रहो
        en: Keep moving
      - hi: चुप रहो
        en: Stay silent
      - hi: बचकर रहो
        en: Play it safe
    correctIndex: 1
    explanation:
      hi: “चर एव” का अर्थ है, चलते ही रहो।
      en: “Cara eva” means just keep moving.
  - key: q3
    prompt:
      hi: “चरन्वै मधु विन्दति” वाले श्लोक में बिना थके चलने का उदाहरण कौन है?
      en: In the verse “caranvai madhu vindati”, what is the example of moving without wearying?
    options:
      - hi: नदी
        en: The river
      - hi: हवा
        en: The wind
      - hi: चींटी
        en: The ant
      - hi: सूरज
        en: The sun
    correctIndex: 3
    explanation:
      hi: “सूर्यस्य पश्य श्रेमाणम्” यानी सूरज की महिमा देखो, जो चलते हुए कभी नहीं अलसाता।
      en: '“Sūryasya paśya śremāṇam”: look at the sun, which never wearies on its way.'
  - key: q4
    prompt:
      hi: तुम महीने भर से चित्र बना रहे हो, पर दोस्त अब भी बेहतर है। अपनी प्रगति कैसे परखोगे?
      en: You have sketched for a month, but a friend is still better. How can you best judge your progress?
    options:
      - hi: अपने पहले चित्र से तुलना करके
        en: Compare with your first sketch
      - hi: दोस्त के सबसे अच्छे चित्र से मिलाकर
        en: Compare with your friend’s best
      - hi: फ़ोटो पर आए लाइक गिनकर
        en: Count the likes on your photos
      - hi: भरी हुई कॉपियों का दाम जोड़कर
        en: Add up what your sketchbooks cost
    correctIndex: 0
    explanation:
      hi: तुम कितना चले, यह वहीं से नपता है जहाँ से तुमने शुरू किया था।
      en: How far you have come is measured from where you started.
