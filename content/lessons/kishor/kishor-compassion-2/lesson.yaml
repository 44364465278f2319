topicId: 2
order: 2
title:
  hi: तस्वीर में एक कम
  en: Missing from the photograph
pictureDescription:
  hi: शादी के पंडाल में माही एक बुज़ुर्ग मेहमान को खाने की थाली दे रही है।
  en: In the wedding tent, Mahi brings a plate of food to an elderly guest.
story:
  hi: |-
    माही ने इंदौर की दर्जन भर दुकानें छानकर वह मोरपंखी सूट चुना था। दीदी की शादी थी और सब भाई-बहनों में होड़ लगी थी कि बड़ी वाली तस्वीर में सबसे अच्छा कौन दिखेगा। वही तस्वीर तो सबके फ़ोन पर लगनी थी।

    “सब मंच पर आओ!” आवाज़ आई। माही दौड़ी, पर खाने की मेज़ के पास ठिठक गई। एक बूढ़ी अम्मा ख़ाली थाली लिए खड़ी थीं। वे एक कदम बढ़तीं, कोई आगे घुस जाता, और वे फिर पीछे हो जातीं। आधे घंटे पहले भी माही ने उन्हें वहीं देखा था।

    “माही, जल्दी! कोई और देख लेगा,” रिया चिल्लाई।

    माही ने चारों ओर देखा। सब मंच की तरफ़ देख रहे थे। वह कुर्सी खींच लाई, अम्मा को बिठाया और कतार में लग गई। कम मिर्च की सब्ज़ी ढूँढ़ते हुए आस्तीन पर दाल गिरी। पीछे कैमरा तीन बार चमका।

    “सुबह बस में बैठी थी, बिटिया। तब से कुछ नहीं खाया,” अम्मा ने पहला कौर तोड़ते हुए कहा।

    अगले दिन तस्वीर आई, तो माही का गला भर आया। सब थे, बस वही नहीं थी। उधर विदा लेती अम्मा माँ से पूछ रही थीं, “वह सुंदर-सी बच्ची किसकी है?”

    “किस रंग के कपड़ों में थी?”

    “रंग तो मैंने देखा ही नहीं।”
  en: |-
    Mahi had searched a dozen shops in Indore for that peacock-green suit. It was her sister’s wedding, and the cousins had been arguing for weeks over who would look best in the big photograph.

    “Everyone on stage!” Mahi ran, then slowed beside the buffet. An old woman stood holding an empty plate. Each time she stepped forward, someone pushed in, and she stepped back. Mahi had seen her in the same spot half an hour earlier.

    “Hurry up! Somebody else will help her,” called Riya.

    Mahi looked around. Everybody else was watching the stage. She dragged a chair over, settled the woman in it and joined the queue. While she hunted for something mild, dal splashed her sleeve. Behind her, the camera flashed three times.

    “I got on the bus this morning, child,” the woman said, tearing her roti. “I’ve had nothing since.”

    When the photograph arrived next day, Mahi’s throat tightened. Everyone was in it but her. At the door, the old woman was asking Mother, “Whose daughter is that beautiful girl?”

    “What colour was she wearing?”

    “Oh, I never noticed.”
verse:
  devanagari: |-
    श्रोत्रं श्रुतेनैव न कुण्डलेन दानेन पाणिर्न तु कङ्कणेन ।
    विभाति कायः करुणापराणां परोपकारैर्न तु चन्दनेन ॥
  translit: |-
    śrotraṃ śrutenaiva na kuṇḍalena dānena pāṇirna tu kaṅkaṇena
    vibhāti kāyaḥ karuṇāparāṇāṃ paropakārairna tu candanena
  wordMeanings:
    - word: श्रोत्रम्
      hi: कान
      en: the ear
    - word: श्रुतेन
      hi: ज्ञान की बातें सुनने से
      en: by listening to wisdom
    - word: एव
      hi: ही
      en: only
    - word: न
      hi: नहीं
      en: not
    - word: कुण्डलेन
      hi: कुंडल से
      en: by an earring
    - word: दानेन
      hi: दान से
      en: by giving
    - word: पाणिः
      hi: हाथ
      en: the hand
    - word: न
      hi: नहीं
      en: not
    - word: तु
      hi: किंतु
      en: but
    - word: कङ्कणेन
      hi: कंगन से
      en: by a bracelet
    - word: विभाति
      hi: शोभा पाता है
      en: shines
    - word: कायः
      hi: शरीर
      en: the body
    - word: करुणापराणाम्
      hi: दयालु लोगों का
      en: of the compassionate
    - word: परोपकारैः
      hi: दूसरों की भलाई के कामों से
      en: by acts of help to others
    - word: न
      hi: नहीं
      en: not
    - word: तु
      hi: किंतु
      en: but
    - word: चन्दनेन
      hi: चंदन से
      en: by sandal paste
  meaning:
    hi: कान की शोभा ज्ञान सुनने से है, कुंडल से नहीं; हाथ की शोभा दान से है, कंगन से नहीं। दयालु लोगों का शरीर परोपकार से शोभा पाता है, चंदन से नहीं।
    en: The ear is graced by learning, not by an earring; the hand by giving, not by a bracelet. Compassionate people shine through helping others, not through sandal paste.
  source:
    hi: भर्तृहरि, नीतिशतक 72
    en: Bhartrihari, Nitishataka 72
  edition: Edited by Anantaram Shastri Vetal; numbered 62 or 71 in other editions
reflection:
  hi: जो लोग तुम्हें सबसे अच्छे लगते हैं, उनकी कौन-सी बात सबसे पहले याद आती है? लोग तुम्हें किस बात से याद रखें?
  en: What comes to mind first about the people you like most? What would you like to be remembered for?
practice:
  hi: आज मुझे किसी ऐसे व्यक्ति की मदद करनी है जिस पर किसी का ध्यान नहीं जा रहा।
  en: Today I will help one person whom everyone else is overlooking.
homeTask:
  hi: आज खाने के समय अपनी थाली से पहले किसी बड़े या मेहमान की थाली लगाओ।
  en: At one meal today, serve an elder or a guest before you serve yourself.
questions:
  - key: q1
    prompt:
      hi: शादी में माही ने भूखी बुज़ुर्ग मेहमान को खाना खिलाया। मेहमान को कपड़े याद नहीं रहे, फिर भी उन्होंने उसे सुंदर क्यों कहा?
      en: Mahi fed a hungry old wedding guest, who never noticed her clothes. Why did the guest call her beautiful?
    options:
      - hi: उसके गहनों के कारण
        en: Because of her jewellery
      - hi: उसके अपनेपन के कारण
        en: Because of her kindness
      - hi: उसकी तस्वीर के कारण
        en: Because of her photograph
      - hi: उसके नाच के कारण
        en: Because of her dancing
    correctIndex: 1
    explanation:
      hi: मेहमान को माही का रूप नहीं, उसका व्यवहार याद रहा।
      en: What the guest remembered was how Mahi had treated her.
  - key: q2
    prompt:
      hi: “दानेन पाणिर्न तु कङ्कणेन” के अनुसार हाथ की शोभा किससे है?
      en: According to “dānena pāṇirna tu kaṅkaṇena”, what graces the hand?
    options:
      - hi: दान देने से
        en: Giving to others
      - hi: कंगन पहनने से
        en: A gold bracelet
      - hi: सुंदर लिखने से
        en: Fine handwriting
      - hi: मज़बूत पकड़ से
        en: A powerful grip
    correctIndex: 0
    explanation:
      hi: पाणि यानी हाथ। भर्तृहरि कहते हैं कि वह कंगन से नहीं, देने से सजता है।
      en: Pāṇi is the hand. Bhartrihari says giving adorns it, not a bracelet.
  - key: q3
    prompt:
      hi: भर्तृहरि के अनुसार कान कुंडल से नहीं, तो किससे सजता है?
      en: Bhartrihari says the ear is graced not by an earring but by what?
    options:
      - hi: अपनी प्रशंसा सुनने से
        en: Hearing itself praised
      - hi: मधुर संगीत सुनने से
        en: Enjoying sweet music
      - hi: सबकी ख़बरें सुनने से
        en: Catching all the news
      - hi: ज्ञान की बातें सुनने से
        en: Listening to wisdom
    correctIndex: 3
    explanation:
      hi: “श्रोत्रं श्रुतेनैव” यानी कान की शोभा सुने हुए ज्ञान से ही है।
      en: '“Śrotraṃ śrutenaiva”: the ear is graced only by the learning it takes in.'
  - key: q4
    prompt:
      hi: स्टेशन पर एक बुज़ुर्ग रास्ता ढूँढ़ रहे हैं और सब आगे बढ़ रहे हैं। तुम परिवार के साथ हो। सबसे मददगार क्या है?
      en: At a station with your family, you see an old man looking lost as people hurry past. What helps most?
    options:
      - hi: मान लेना कि कोई और मदद कर देगा
        en: Trusting that someone else will
      - hi: मदद की अपील वाला वीडियो डालना
        en: Posting a video to appeal for help
      - hi: घरवालों के साथ जाकर उनसे पूछना
        en: Going over together to ask him
      - hi: बिना पूछे उनका सामान उठा लेना
        en: Taking his bags without asking
    correctIndex: 2
    explanation:
      hi: भीड़ में हर कोई दूसरे के भरोसे रहता है। पूछने से ही पता चलता है कि क्या मदद चाहिए।
      en: In a crowd everyone waits for someone else. Asking shows what help is needed.
