topicId: 4
order: 1
title:
  hi: साफ़ दिखता पानी
  en: Water that looks clean
pictureDescription:
  hi: रसोई में शबनम कपड़े से पानी छान रही है और अम्मी बर्तन के पास खड़ी हैं।
  en: In the kitchen, Shabnam strains water through a cloth while her mother stands by.
story:
  hi: |-
    बाढ़ उतरी, तो दरभंगा की उस गली में घर-घर पेट ख़राब होने लगे। आशा दीदी सबको समझा गईं, “पानी पहले साफ़ कपड़े से छानो, फिर कम से कम एक मिनट खौलाओ और ढककर रखो। कपड़ा मिट्टी रोकता है, सारे कीटाणु नहीं।”

    अम्मी के साथ यह काम शबनम के हिस्से आया। चार दिन सब ठीक चला। पाँचवें दिन अम्मी दवा लेने गईं और सहेलियाँ दरवाज़े पर आ खड़ी हुईं। “चल न, डॉक्टरनी! हम तो सीधे चापाकल से पीते हैं।”

    शबनम ने पानी छाना। काँच जैसा साफ़ था। उसने उसे सीधे उबले पानी वाले घड़े में उँडेला और खेलने निकल गई।

    लौटी, तो अम्मी छोटे आदिल के लिए उसी घड़े से गिलास भर रही थीं। “उबला हुआ ही है न?”

    “हाँ” कहना कितना आसान था। देखकर कोई बता भी नहीं सकता था। आदिल ने दोनों हाथों से गिलास पकड़ लिया।

    “रुको! मैंने उसमें बिना उबला पानी मिला दिया है।”

    डाँट पड़ी, और अच्छी-ख़ासी पड़ी। घड़ा धोया गया, महँगी गैस दोबारा जली। शबनम ने फिर से पानी छाना और अम्मी के साथ खड़ी होकर बुलबुले उठने की राह देखी। खौलने पर उसने साठ तक गिना। फिर दस और।
  en: |-
    When the floodwater drained from their lane in Darbhanga, stomach upsets went from house to house. The health worker told everyone, “Strain it through clean cloth, boil it hard for at least a minute, and cover it. Cloth stops mud. It doesn’t stop every germ.”

    Shabnam did the job with Ammi for four days. On the fifth, Ammi went out for medicine, and friends appeared at the door. “Come on, Doctor! We drink straight from the pump.”

    Shabnam strained the water. It was as clear as glass. She tipped it into the pot of boiled water and ran out to play.

    When she returned, Ammi was filling a tumbler from that pot for little Adil. “This is the boiled one, isn’t it?”

    Yes would have been so easy. Nobody could tell by looking. Adil took the tumbler in both hands.

    “Stop! I mixed unboiled water in.”

    The scolding was a long one. The pot had to be scrubbed, and costly gas lit again. Shabnam strained a fresh lot and stood beside Ammi, waiting for the bubbles. When they came, she counted to sixty. Then ten more.
verse:
  devanagari: |-
    दृष्टिपूतं न्यसेत् पादं वस्त्रपूतं जलं पिबेत् ।
    सत्यपूतां वदेद् वाचं मनःपूतं समाचरेत् ॥
  translit: |-
    dṛṣṭipūtaṃ nyaset pādaṃ vastrapūtaṃ jalaṃ pibet
    satyapūtāṃ vaded vācaṃ manaḥpūtaṃ samācaret
  wordMeanings:
    - word: दृष्टिपूतम्
      hi: दृष्टि से शुद्ध, देख-परखकर
      en: purified by looking
    - word: न्यसेत्
      hi: रखना चाहिए
      en: one should set down
    - word: पादम्
      hi: पैर
      en: the foot
    - word: वस्त्रपूतम्
      hi: कपड़े से छना हुआ
      en: strained through cloth
    - word: जलम्
      hi: पानी
      en: water
    - word: पिबेत्
      hi: पीना चाहिए
      en: one should drink
    - word: सत्यपूताम्
      hi: सत्य से शुद्ध
      en: purified by truth
    - word: वदेत्
      hi: बोलनी चाहिए
      en: one should speak
    - word: वाचम्
      hi: वाणी
      en: words
    - word: मनःपूतम्
      hi: मन से परखा हुआ, शुद्ध
      en: what conscience has found pure
    - word: समाचरेत्
      hi: आचरण करना चाहिए
      en: one should do
  meaning:
    hi: देखकर पैर रखो, कपड़े से छानकर पानी पियो, सत्य से शुद्ध वाणी बोलो और वही करो जिसे मन ने परखकर सही पाया हो। (कपड़ा सारे कीटाणु नहीं रोकता, इसलिए पीने का पानी उबालना या शुद्ध करना भी ज़रूरी है।)
    en: Look before you step, strain water through cloth before you drink, speak words made pure by truth, and do what your conscience has approved. (Cloth does not stop all germs, so drinking water also needs boiling or purifying.)
  source:
    hi: मनुस्मृति 6.46
    en: Manusmriti 6.46
  edition: Kashi Sanskrit Series 114 (1935), with Kulluka's commentary; adhyaya.verse
reflection:
  hi: जब कोई देख नहीं रहा होता, तब तुम सफ़ाई का कौन-सा कदम छोड़ देते हो? उसका असर किस पर पड़ सकता है?
  en: Which step in keeping clean do you skip when nobody is watching? Who else could it affect?
practice:
  hi: आज मुझे अपनी पानी की बोतल अच्छी तरह धोकर उसमें पीने का सुरक्षित पानी भरना है।
  en: Today I will wash my water bottle properly and fill it with safe drinking water.
homeTask:
  hi: किसी बड़े के साथ पीने के पानी का बर्तन धोओ, भरो और ढककर रखो।
  en: With an adult, wash, refill and cover the container for your drinking water.
questions:
  - key: q1
    prompt:
      hi: शबनम का छाना हुआ पानी एकदम साफ़ दिखता था। फिर भी उसने भाई को पीने से क्यों रोका?
      en: Shabnam’s strained water looked perfectly clear. Why did she stop her brother from drinking it?
    options:
      - hi: उसमें कीटाणु हो सकते थे
        en: It could still hold germs
      - hi: वह पीने के लिए बहुत गरम था
        en: It was far too hot to drink
      - hi: वह पड़ोसियों के लिए रखा था
        en: It was meant for neighbours
      - hi: उसमें कपड़े की गंध आ गई थी
        en: It smelled of the cloth
    correctIndex: 0
    explanation:
      hi: पानी उबला नहीं था। कपड़ा मिट्टी रोकता है, सारे कीटाणु नहीं।
      en: It had not been boiled. Cloth stops mud but not every germ.
  - key: q2
    prompt:
      hi: “दृष्टिपूतं न्यसेत् पादम्” क्या सलाह देता है?
      en: What does “dṛṣṭipūtaṃ nyaset pādam” advise?
    options:
      - hi: पैर धोकर भीतर आओ
        en: Wash your feet at the door
      - hi: सुबह नंगे पैर चलो
        en: Walk barefoot at dawn
      - hi: देखकर कदम रखो
        en: Look before you step
      - hi: आँखें रोज़ धोओ
        en: Rinse your eyes daily
    correctIndex: 2
    explanation:
      hi: दृष्टि से जाँची हुई जगह पर ही पैर रखना चाहिए।
      en: Set your foot only where your eyes have checked.
  - key: q3
    prompt:
      hi: मनुस्मृति के अनुसार जैसे पानी कपड़े से छनता है, वैसे वाणी किससे शुद्ध होती है?
      en: In the Manusmriti, cloth strains water. What purifies speech?
    options:
      - hi: व्याकरण से
        en: Grammar
      - hi: चापलूसी से
        en: Flattery
      - hi: लय से
        en: Rhythm
      - hi: सत्य से
        en: Truth
    correctIndex: 3
    explanation:
      hi: “सत्यपूतां वदेद् वाचम्” यानी सत्य से पवित्र हुई बात बोलो।
      en: '“Satyapūtāṃ vaded vācam”: speak words made pure by truth.'
  - key: q4
    prompt:
      hi: बाढ़ के बाद नल का पानी मटमैला है। उसे पीने लायक बनाने का सही तरीका क्या है?
      en: After a flood the tap water is muddy. How should it be made ready to drink?
    options:
      - hi: दो बार छानो और पी लो
        en: Strain it twice and drink
      - hi: छानो, उबालो, ढककर रखो
        en: Strain, boil and cover it
      - hi: गुनगुना करो और खुला रखो
        en: Warm it and leave it open
      - hi: मिट्टी बैठने दो और पी लो
        en: Let the mud settle and drink
    correctIndex: 1
    explanation:
      hi: छानने से मिट्टी हटती है, उबालने से कीटाणु मरते हैं और ढकने से पानी साफ़ रहता है।
      en: Straining removes mud, boiling kills germs, and a lid keeps the water clean.
