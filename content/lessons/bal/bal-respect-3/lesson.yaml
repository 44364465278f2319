topicId: 3
order: 3
title:
  hi: घर में पंढरपुर
  en: Pandharpur at home
pictureDescription:
  hi: आई के पैर में पट्टी बँधी है। ओंकार उनके लिए पानी लाया है और बाबा खाना।
  en: Aai rests her bandaged foot while Omkar brings her water and Baba brings her food.
story:
  hi: |-
    थैले बँध चुके थे। कोल्हापुर से पंढरपुर की बस छूटने ही वाली थी। तभी आई सीढ़ी पर फिसलीं और पैर में मोच आ गई। बाबा बोले, “यात्रा अगले साल।”

    ओंकार रूठकर छत पर जा बैठा। साल भर से वह मेले की राह देख रहा था! नीचे से खट की आवाज़ आई। आई दीवार पकड़े रसोई की ओर जा रही थीं। “ओंकार ने कुछ खाया नहीं है,” वे कह रही थीं।

    वह दौड़कर उतरा। “तुम बैठो, आई!” उसने पानी दिया और तकिया लगाया। बाबा ने टेढ़ी-मेढ़ी भाकरी सेंकी। शाम को तीनों ने थाली बजाकर यात्रा वाले भजन गाए।

    रात को दोस्त का फ़ोन आया, “हमने तो दर्शन कर लिए! तूने क्या किया?” ओंकार ने सोती हुई आई और उनके पास ऊँघते बाबा को देखा। “मैंने भी,” वह धीरे से बोला।
  en: |-
    The bags were packed for the bus from Kolhapur to holy Pandharpur. Then Aai slipped on the stairs and sprained her foot. “Next year,” said Baba.

    Omkar sulked on the roof. He had waited all year for the fair! Then he heard a bump. His mother was limping to the kitchen, holding the wall. “Omkar hasn’t eaten,” she was saying.

    He raced down. “Sit, Aai!” He brought her water and a pillow. Baba made crooked bhakris. In the evening they all sang the pilgrims’ songs, drumming on a plate.

    That night a friend phoned. “We’ve been to the holy place! What about you?” Omkar looked at Aai, asleep, and Baba nodding beside her. “So have I,” he whispered.
verse:
  devanagari: सर्वतीर्थमयी माता सर्वदेवमयः पिता ।
  translit: sarvatīrthamayī mātā sarvadevamayaḥ pitā
  wordMeanings:
    - word: सर्व-तीर्थमयी
      hi: जिनमें सारे तीर्थ बसे हैं
      en: holding every holy place
    - word: माता
      hi: माँ
      en: a mother
    - word: सर्व-देवमयः
      hi: जिनमें सारे देवता बसे हैं
      en: holding every god
    - word: पिता
      hi: पिता
      en: a father
  meaning:
    hi: माँ में सारे तीर्थ बसते हैं और पिता में सारे देवता।
    en: Every holy place is present in a mother, and every god in a father.
  source:
    hi: पद्मपुराण, सृष्टिखण्ड 50.11
    en: Padma Purana, Srishti Khanda 50.11
  edition: E-text in Peter Freund's collection; adhyaya.verse, first half; the chapter number differs between editions
practice:
  hi: आज मुझे अपनी देखभाल करने वालों के आराम के लिए एक काम करना है।
  en: Today I will do one thing to give some rest to those who look after me.
homeTask:
  hi: माता-पिता या अभिभावक को बिना माँगे पानी दो और उनका हाल पूछो।
  en: Bring a parent or guardian some water without being asked, and ask how they are.
questions:
  - key: q1
    prompt:
      hi: आई के पैर में मोच है, फिर भी वे ओंकार के खाने के लिए रसोई में जा रही हैं। ओंकार को क्या करना चाहिए?
      en: Omkar’s mother has sprained her foot, yet limps to the kitchen to feed him. What should he do?
    options:
      - hi: बैठकर खाना आने का इंतज़ार करे
        en: Wait for her to bring his food
      - hi: उन्हें बिठाकर उनकी सेवा करे
        en: Seat her and look after her
      - hi: यात्रा टलने पर रूठा रहे
        en: Sulk about their cancelled trip
      - hi: अपनी पसंद का पकवान माँगे
        en: Ask for his favourite dish
    correctIndex: 1
    explanation:
      hi: आई दर्द में भी उसकी चिंता करती हैं। अब देखभाल की बारी ओंकार की है।
      en: She cares for him even in pain. Now it is Omkar’s turn to care for her.
  - key: q2
    prompt:
      hi: “सर्वतीर्थमयी माता” के अनुसार माँ में क्या बसा है?
      en: By “sarvatīrthamayī mātā”, what is present in a mother?
    options:
      - hi: सारी ऋतुएँ
        en: All the seasons
      - hi: सारी कलाएँ
        en: Every art and craft
      - hi: सारे रत्न
        en: All precious gems
      - hi: सारे तीर्थ
        en: Every holy place
    correctIndex: 3
    explanation:
      hi: माँ की सेवा को सब तीर्थों की यात्रा जैसा माना गया है।
      en: Caring for a mother is held equal to visiting every holy place.
  - key: q3
    prompt:
      hi: “सर्वदेवमयः पिता” के अनुसार पिता में कौन बसे हैं?
      en: By “sarvadevamayaḥ pitā”, who is present in a father?
    options:
      - hi: सारे देवता
        en: All the gods
      - hi: सारे राजा
        en: All the kings
      - hi: सारे पूर्वज
        en: All the ancestors
      - hi: सारे ऋषि
        en: All the sages
    correctIndex: 0
    explanation:
      hi: सर्व यानी सारे और देव यानी देवता। पिता को इतना आदर दिया गया है।
      en: Sarva means all and deva means god. That is how highly a father is honoured.
  - key: q4
    prompt:
      hi: पापा को बुखार है, इसलिए घूमने जाना टल गया। सबसे अच्छा क्या है?
      en: An outing is put off because your father has a fever. What is best?
    options:
      - hi: वादा याद दिलाते रहना
        en: Reminding him of his promise
      - hi: बदले में खिलौना माँगना
        en: Asking for a toy instead
      - hi: उनके आराम में मदद करना
        en: Helping him to rest
      - hi: दिन भर उनसे रूठे रहना
        en: Sulking with him all day
    correctIndex: 2
    explanation:
      hi: निराश होना ठीक है, पर आज उन्हें हमारी देखभाल चाहिए।
      en: It is fine to feel disappointed, but today he needs our care.
