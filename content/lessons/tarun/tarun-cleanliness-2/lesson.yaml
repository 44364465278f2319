topicId: 4
order: 2
title:
  hi: तीस दिन का चमत्कार
  en: The thirty-day miracle
pictureDescription:
  hi: दानिश फ़ोन पर पाउडर का विज्ञापन दिखा रहा है और डॉक्टर उसे खाने और नींद के बारे में समझा रही हैं।
  en: Danish shows a doctor a powder advertised on his phone, and she talks to him about meals and sleep.
story:
  hi: |-
    विज्ञापन कहता था, तीस दिन में नया शरीर। दानिश ने ईदी के तीन हज़ार रुपये बचा रखे थे। वह हर समय थका रहता था, और जम्मू की उसकी कक्षा में सब उसे तीली कहते थे। अम्मी ने शर्त रखी, “पहले डॉक्टर कौल को दिखा।”

    डॉक्टर ने फ़ोन पर डिब्बे की तस्वीर बड़ी की। “इसमें क्या है, यह तो लिखा ही नहीं। अच्छा, सोते कब हो?”

    “दो बजे। दोस्तों के साथ गेम चलता है।”

    “नाश्ता? बाहर खेलना?” दानिश चुप रहा। उन्होंने ख़ून की जाँच करवाई, जो ठीक निकली। फिर पर्चे पर लिखा, ग्यारह बजे नींद, रोज़ नाश्ता, आधा घंटा मैदान।

    “इससे तीस दिन में शरीर बन जाएगा?”

    “नहीं,” वे बोलीं। “और जो ऐसा वादा करे, उससे पूछना कि वह बेच क्या रहा है।”

    पाउडर आसान था, उसके लिए कुछ छोड़ना नहीं पड़ता। पर्चे का मतलब था रात की टीम छोड़ना, और वही एक जगह थी जहाँ कोई उसे तीली नहीं, कप्तान कहता था। तीन रातें टालकर उसने लिखा, “अब साढ़े दस तक ही खेलूँगा।” हफ़्ते भर में टीम ने नया कप्तान चुन लिया।

    तीसवें दिन आईने में वही दुबला लड़का था। पर उस दिन वह किसी पीरियड में नहीं ऊँघा, और शाम को तवी के पुल तक बिना रुके दौड़ गया।
  en: |-
    A new body in thirty days, the advertisement promised. Danish had three thousand rupees saved from Eid. He was always tired, and his class in Jammu called him Matchstick. His mother set one condition. “Show Doctor Kaul first.”

    The doctor enlarged the picture of the tub. “It doesn’t even say what’s in it. When do you sleep?”

    “At two. I play online with my friends.”

    “Breakfast? Any time outdoors?” Danish said nothing. She ordered a blood test, which came back normal. Then she wrote her prescription: bed by eleven, breakfast daily, half an hour outside.

    “Will that build me up in thirty days?”

    “No,” she said. “And when anyone promises that, ask what they are selling.”

    The powder was easier. It asked him to give up nothing. The prescription meant leaving the night team, the one place where he was called Captain. He put it off for three nights, then typed, “I’m stopping at half past ten from now on.” Within a week they had a new captain.

    On the thirtieth day, the mirror showed the same thin boy. But he stayed awake through every class, and that evening he ran to the Tawi bridge without stopping.
verse:
  devanagari: |-
    नित्यं हिताहारविहारसेवी समीक्ष्यकारी विषयेष्वसक्तः ।
    दाता समः सत्यपरः क्षमावानाप्तोपसेवी च भवत्यरोगः ॥
  translit: |-
    nityaṃ hitāhāravihārasevī samīkṣyakārī viṣayeṣvasaktaḥ
    dātā samaḥ satyaparaḥ kṣamāvānāptopasevī ca bhavatyarogaḥ
  wordMeanings:
    - word: नित्यम्
      hi: प्रतिदिन
      en: every day
    - word: हित-आहार-विहार-सेवी
      hi: हितकर भोजन और रहन-सहन अपनाने वाला
      en: one who keeps to wholesome food and habits
    - word: समीक्ष्यकारी
      hi: सोच-समझकर काम करने वाला
      en: who thinks before acting
    - word: विषयेषु
      hi: इंद्रियों के सुखों में
      en: to sense pleasures
    - word: असक्तः
      hi: आसक्त न होने वाला
      en: not attached
    - word: दाता
      hi: देने वाला, उदार
      en: generous
    - word: समः
      hi: समभाव रखने वाला
      en: even-minded
    - word: सत्यपरः
      hi: सत्यनिष्ठ
      en: devoted to truth
    - word: क्षमावान्
      hi: क्षमाशील
      en: forgiving
    - word: आप्त-उपसेवी
      hi: विश्वसनीय ज्ञानियों की संगति करने वाला
      en: who keeps the company of the wise and trustworthy
    - word: च
      hi: और
      en: and
    - word: भवति
      hi: होता है
      en: becomes
    - word: अरोगः
      hi: नीरोग
      en: free of illness
  meaning:
    hi: जो प्रतिदिन हितकर आहार-विहार अपनाता है, सोच-समझकर काम करता है, विषयों में आसक्त नहीं होता, उदार, समभावी, सत्यनिष्ठ और क्षमाशील है तथा विश्वसनीय ज्ञानियों की संगति करता है, वह नीरोग रहता है। (अच्छी आदतें रोग का जोखिम घटाती हैं; बीमार पड़ना किसी के चरित्र का दोष नहीं।)
    en: One who keeps daily to wholesome food and habits, thinks before acting, is not attached to pleasures, is generous, even-minded, truthful and forgiving, and keeps the company of the wise stays free of illness. (Good habits lower the risk of illness; falling ill is not a fault of character.)
  source:
    hi: अष्टाङ्गहृदय, सूत्रस्थान 4.36
    en: Ashtanga Hridaya, Sutrasthana 4.36
  edition: GRETIL e-text numbering; adhyaya.verse
  context:
    hi: अष्टाङ्गहृदय वाग्भट का लिखा आयुर्वेद का ग्रंथ है। यह श्लोक सूत्रस्थान के चौथे अध्याय के अंत में आता है, जिसका विषय रोगों को पैदा होने से रोकना है। इसमें किसी औषधि का नाम नहीं है, केवल आदतें और स्वभाव हैं। यह चिकित्सक की सलाह की जगह नहीं लेता।
    en: The Ashtanga Hridaya is Vagbhata’s manual of Ayurveda. This verse comes at the end of the fourth chapter of its Sutrasthana, which is about preventing disease. It names no medicine, only habits and qualities of character. It does not replace a doctor’s advice.
reflection:
  hi: तुम किस समस्या का झटपट इलाज खोज रहे हो, ताकि कोई प्यारी आदत न छोड़नी पड़े?
  en: For which problem are you seeking a quick fix so that you need not give up a favourite habit?
practice:
  hi: आज मुझे सोने का समय तय करना है और उससे आधा घंटा पहले स्क्रीन बंद करनी है।
  en: Today I will set a bedtime and switch off my screen half an hour before it.
homeTask:
  hi: रात को फ़ोन बिस्तर से दूर रखो और सुबह बैठकर नाश्ता करो।
  en: Leave your phone away from your bed at night, and sit down to breakfast in the morning.
questions:
  - key: q1
    prompt:
      hi: थका रहने वाला दानिश दो बजे सोता है और नाश्ता नहीं करता। जाँच ठीक है। पहला समझदार कदम क्या है?
      en: Danish is tired, sleeps at two and skips breakfast. His tests are normal. What is the sensible first step?
    options:
      - hi: ताक़त का पाउडर मँगवाना
        en: A strength-building powder
      - hi: रात में कड़ी कसरत जोड़ना
        en: Hard workouts late at night
      - hi: दिन में ज़्यादा कॉफ़ी पीना
        en: More coffee in the day
      - hi: नींद और भोजन का समय नियमित करना
        en: Regular hours for sleep and meals
    correctIndex: 3
    explanation:
      hi: थकान के संभावित कारण उसकी दिनचर्या में हैं। बाकी उपाय उन्हें छूते ही नहीं।
      en: The likely causes lie in his routine, and the other remedies leave them untouched.
  - key: q2
    prompt:
      hi: वाग्भट के “हिताहारविहारसेवी” का अर्थ कैसा व्यक्ति है?
      en: Whom does Vagbhata call “hitāhāravihārasevī”?
    options:
      - hi: जो रोज़ कोई न कोई औषधि लेता हो
        en: One who takes some medicine every day
      - hi: जो लंबे और कठिन उपवास रखता हो
        en: One who keeps long and difficult fasts
      - hi: जिसका खान-पान और रहन-सहन हितकर हो
        en: One with wholesome food and habits
      - hi: जो हमेशा अपनी पसंद का ही भोजन करता हो
        en: One who eats only favourite dishes
    correctIndex: 2
    explanation:
      hi: आहार भोजन है और विहार रहन-सहन। दोनों का रोज़ हितकर होना स्वास्थ्य में सहायक है।
      en: Ahara is food and vihara is how one lives. Keeping both wholesome each day supports health.
  - key: q3
    prompt:
      hi: “अच्छी आदतों वाला नीरोग रहता है।” वाग्भट की इस बात को कैसे समझना ठीक है?
      en: Vagbhata says that a person of good habits stays well. How is this best understood?
    options:
      - hi: आदतें रोग का जोखिम घटाती हैं
        en: Habits lower the risk of illness
      - hi: बीमार व्यक्ति का चरित्र ख़राब होता है
        en: Illness shows a flaw of character
      - hi: संयमी को डॉक्टर की ज़रूरत नहीं
        en: The disciplined need no doctor
      - hi: आदतों से हर रोग मिट जाता है
        en: Habits can cure every disease
    correctIndex: 0
    explanation:
      hi: आदतें मदद करती हैं, पर गारंटी नहीं देतीं। बीमारी किसी के चरित्र का दोष नहीं है।
      en: Habits help but guarantee nothing. Illness is not a fault of character.
  - key: q4
    prompt:
      hi: एक वीडियो दस दिन में कद बढ़ाने वाली गोली बेच रहा है। “समीक्ष्यकारी”, यानी सोचकर चलने वाला, क्या करेगा?
      en: A video sells a pill to make you taller in ten days. What would a “samīkṣyakārī”, one who thinks first, do?
    options:
      - hi: आधी ख़ुराक लेकर देखेगा
        en: Try half the dose first
      - hi: योग्य डॉक्टर से पूछेगा
        en: Ask a qualified doctor
      - hi: वीडियो के लाइक गिनेगा
        en: Count the video’s likes
      - hi: बेचने वाले से भरोसा माँगेगा
        en: Ask the seller if it is safe
    correctIndex: 1
    explanation:
      hi: लोकप्रियता और विक्रेता का वादा प्रमाण नहीं हैं, और अनजान गोली की आधी ख़ुराक भी नुकसान कर सकती है।
      en: Popularity and a seller’s word are not evidence, and even half an unknown pill can do harm.
