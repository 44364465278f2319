topicId: 8
order: 2
title:
  hi: आधे अंक का फ़ासला
  en: Half a mark apart
pictureDescription:
  hi: मोहल्ले के पुस्तक कोने में अनन्या और आरिफ़ एक छोटी बच्ची को साथ पढ़ा रहे हैं।
  en: In the neighbourhood reading corner, Ananya and Arif teach a little girl together.
story:
  hi: |-
    रायपुर के उस स्कूल में पहला स्थान या तो अनन्या का होता था या आरिफ़ का। पिछली बार फ़ासला आधे अंक का था। दोनों कोहनी से कॉपी ढककर लिखते और एक-दूसरे से कहते, “मैंने तो कुछ पढ़ा ही नहीं।”

    फिर शिक्षिका ने मोहल्ले के छोटे बच्चों का पुस्तक कोना उन्हीं दोनों को सौंप दिया। दो शनिवार वे दरी के दो छोरों पर बैठे रहे।

    तीसरे शनिवार नन्ही गुड्डी ने पूछा, “चाँद घटता क्यों है?” अनन्या ने किताब की परिभाषा सुना दी। गुड्डी ताकती रही। आरिफ़ गेंद और टॉर्च ले आया, पर अगले सवाल पर वह भी अटक गया। जो चित्र इसे समझा सकता था, वह अनन्या की उस नीली कॉपी में था जिसे वह किसी को छूने नहीं देती थी। और यही पाठ सोमवार की परीक्षा में आना था।

    उसने बस्ते की चेन खोली, बंद की, फिर खोली। कॉपी दरी के बीच रख दी।

    आरिफ़ ने टॉर्च पकड़ी, अनन्या चित्र देखकर गेंद घुमाती गई। “अरे, चाँद तो पूरा ही रहता है!” गुड्डी चिल्लाई। सच कहें, तो अनन्या को भी यह ठीक से उसी पल दिखा।

    परीक्षा में आरिफ़ एक अंक से आगे रहा। अनन्या को चुभा, हालाँकि उसके अपने अंक कभी इतने नहीं आए थे। शनिवार को दरी के बीच आरिफ़ की गणित की कॉपी पहले से रखी थी।
  en: |-
    At their school in Raipur, first rank went to either Ananya or Arif. Last time the gap had been half a mark. Both wrote with an elbow over the page, and both claimed never to study.

    Then their teacher put them in charge of the neighbourhood reading corner. For two Saturdays they sat at opposite ends of the mat.

    On the third, little Guddi asked, “Why does the moon shrink?” Ananya recited the definition. Guddi blinked. Arif fetched a ball and a torch, but got stuck too. The diagram they needed was in Ananya’s blue notebook, which nobody was allowed to touch. And that chapter was in Monday’s test.

    She unzipped her bag, zipped it, and unzipped it again. She laid the notebook in the middle.

    Arif held the torch while she moved the ball. “Oh! The moon’s all there the whole time!” Guddi shouted. To be honest, Ananya had only just seen it properly herself.

    Arif beat her by one mark. It stung, although her own score was her best ever. On Saturday, his maths notebook was already lying in the middle of the mat.
verse:
  devanagari: |-
    सह नाववतु । सह नौ भुनक्तु ।
    सह वीर्यं करवावहै ।
    तेजस्वि नावधीतमस्तु मा विद्विषावहै ॥
  translit: |-
    saha nāvavatu saha nau bhunaktu
    saha vīryaṃ karavāvahai
    tejasvi nāvadhītamastu mā vidviṣāvahai
  wordMeanings:
    - word: सह
      hi: साथ-साथ
      en: together
    - word: नौ
      hi: हम दोनों की
      en: us both
    - word: अवतु
      hi: (ईश्वर) रक्षा करे
      en: may (the Divine) protect
    - word: सह
      hi: साथ-साथ
      en: together
    - word: नौ
      hi: हम दोनों का
      en: us both
    - word: भुनक्तु
      hi: पालन-पोषण करे
      en: may (the Divine) nourish
    - word: सह
      hi: साथ-साथ
      en: together
    - word: वीर्यम्
      hi: सामर्थ्य भरा कार्य
      en: vigorous work
    - word: करवावहै
      hi: हम दोनों करें
      en: may we both do
    - word: तेजस्वि
      hi: तेजस्वी
      en: bright
    - word: नौ
      hi: हम दोनों का
      en: our
    - word: अधीतम्
      hi: अध्ययन
      en: learning
    - word: अस्तु
      hi: हो
      en: may it be
    - word: मा
      hi: न
      en: not
    - word: विद्विषावहै
      hi: हम आपस में द्वेष करें
      en: may we hate each other
  meaning:
    hi: ईश्वर हम दोनों की साथ-साथ रक्षा करे, साथ-साथ पालन करे। हम मिलकर पूरी शक्ति से काम करें। हमारा अध्ययन तेजस्वी हो और हम आपस में द्वेष न करें।
    en: May we both be protected together and nourished together. May we work together with all our strength. May our learning shine, and may we never hate each other.
  source:
    hi: तैत्तिरीयोपनिषद्, ब्रह्मानन्दवल्ली, शान्तिपाठ
    en: Taittiriya Upanishad, Brahmananda Valli, peace invocation
  edition: Invocation before 2.1 (Taittiriya Aranyaka, prashna 8), without the framing ॐ and शान्तिः
reflection:
  hi: क्या कोई ऐसा है जिसके अच्छे अंक तुम्हें अपनी हार लगते हैं? तुम दोनों एक-दूसरे से क्या सीख सकते हो?
  en: Is there someone whose good marks feel like your loss? What could the two of you learn from each other?
practice:
  hi: आज मुझे किसी सहपाठी को एक बात समझानी है और एक बात उससे सीखनी है।
  en: Today I will explain one thing to a classmate and learn one thing from them.
homeTask:
  hi: किसी दोस्त या भाई-बहन के साथ बीस मिनट पढ़ो और बारी-बारी से एक-दूसरे को समझाओ।
  en: Study for twenty minutes with a friend or sibling, taking turns to explain.
questions:
  - key: q1
    prompt:
      hi: अनन्या ने चाँद की कलाएँ बस रटी थीं। प्रतिद्वंद्वी आरिफ़ के साथ एक बच्ची को समझाते हुए वह बोल उठी, “अच्छा, ऐसे!” उसे क्या मिला?
      en: Ananya had only memorised the moon’s phases. Explaining them to a child with her rival, she thinks, “So that’s why!” What has she gained?
    options:
      - hi: मदद करने के अलग अंक
        en: Bonus marks for helping
      - hi: अगली परीक्षा से छूट
        en: Leave from the next test
      - hi: पहले स्थान का वादा
        en: A promise of first rank
      - hi: पहले से गहरी समझ
        en: A deeper understanding
    correctIndex: 3
    explanation:
      hi: साथ समझाते हुए उसे वह बात समझ आई जो उसने केवल रटी थी।
      en: By teaching together, she understood what she had only memorised.
  - key: q2
    prompt:
      hi: “सह नाववतु” प्रार्थना के “मा विद्विषावहै” का क्या अर्थ है?
      en: In the prayer “saha nāvavatu”, what does “mā vidviṣāvahai” mean?
    options:
      - hi: हम आपस में द्वेष न करें
        en: May we not hate each other
      - hi: हम कभी असफल न हों
        en: May we never fail a test
      - hi: हम पढ़ा हुआ कभी न भूलें
        en: May we not forget our lessons
      - hi: हम कभी बीमार न पड़ें
        en: May we never fall ill
    correctIndex: 0
    explanation:
      hi: साथ पढ़ने वाले प्रार्थना करते हैं कि उनके बीच बैर न आए।
      en: Those who study together pray that no ill will comes between them.
  - key: q3
    prompt:
      hi: “तेजस्वि नावधीतमस्तु” में किसकी पढ़ाई के तेजस्वी होने की कामना है?
      en: Whose learning does “tejasvi nāvadhītamastu” ask to be bright?
    options:
      - hi: केवल मेरी
        en: Mine alone
      - hi: केवल गुरु की
        en: The teacher’s alone
      - hi: हम दोनों की
        en: Ours together
      - hi: जीतने वाले की
        en: The winner’s
    correctIndex: 2
    explanation:
      hi: “नौ” का अर्थ है हम दोनों का। यह प्रार्थना अकेले अपने लिए नहीं है।
      en: “Nau” means of us both. The prayer is never for oneself alone.
  - key: q4
    prompt:
      hi: दोस्त से गणित का गृहकार्य नहीं बन रहा। साथ सीखने का सही तरीका क्या है?
      en: A friend is stuck on maths homework. What does learning together look like?
    options:
      - hi: अपने उत्तर उसे उतारने के लिए देना
        en: Give her your answers to copy
      - hi: तरीका समझाकर उसे हल करने देना
        en: Explain, then let her solve it
      - hi: उसका गृहकार्य ख़ुद कर देना
        en: Do the homework for her yourself
      - hi: कह देना कि तुम्हें भी नहीं आता
        en: Pretend you can’t do it either
    correctIndex: 1
    explanation:
      hi: समझाने से दोनों की समझ बढ़ती है, नकल से किसी की नहीं।
      en: Explaining strengthens you both. Copying helps neither.
