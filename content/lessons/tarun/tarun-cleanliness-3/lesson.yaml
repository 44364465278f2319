topicId: 4
order: 3
title:
  hi: तीन पंक्तियाँ
  en: Three lines a night
pictureDescription:
  hi: रात में लैंप की रोशनी में देबोलीना अपनी डायरी लिख रही है और दादू को याद कर रही है।
  en: By lamplight, Debolina writes in her diary and thinks of her grandfather.
story:
  hi: |-
    “इस महीने क्या-क्या किया?” माँ ने दुबई से फ़ोन पर पूछा। देबोलीना ने मुँह खोला, पर कुछ याद नहीं आया। वह हर दिन व्यस्त रही थी। फिर महीना गया कहाँ?

    अगरतला में वह दादू और दीदा के साथ रहती थी। उस रात उसने दादू की एक खाली डायरी ली और तय किया कि रोज़ तीन पंक्तियाँ लिखेगी। क्या किया, क्या टाला, किससे कैसे बोली।

    दसवें दिन उसने पन्ने पलटे। एक वाक्य सात बार लिखा था। “दादू ने टहलने को पूछा, मैंने कहा कल।” और सातों बार वह घंटा ट्यूशन के बाद मोमो की दुकान पर बीता था, उन लोगों की बुराई में जो उस दिन नहीं आए थे। आख़िरी दो दिन दादू ने पूछा ही नहीं था।

    उसका मन हुआ कि डायरी फाड़ दे। वह तो ख़ुद को घर का ख़याल रखने वाली लड़की मानती थी। और दुकान पर न जाने का मतलब वह जानती थी। अगली बुराई उसी की होगी।

    उसने हफ़्ते में एक शाम दुकान के लिए रखी, बाकी दादू के साथ झील की सैर के लिए। सहेलियों के नए मज़ाक अब उसकी समझ में नहीं आते। दादू बहुत धीरे चलते हैं और किस्से दोहराते हैं।

    कल रात उसने लिखा, “रसायन फिर टाला। दीदा पर झल्लाई। दादू को पुल तक दो बार रुकना पड़ा, यह माँ को बताना है।”
  en: |-
    “So what did you do this month?” her mother asked from Dubai. Debolina opened her mouth and found nothing. She had been busy every day. Where had it gone?

    She lived with her grandparents in Agartala. That night she took one of Dadu’s unused diaries and resolved to write three lines daily: what she did, what she put off, and how she treated people.

    On the tenth day she read it back. One sentence appeared seven times. “Dadu asked me to walk with him, and I said tomorrow.” Each time, that hour had gone at the momo stall, picking apart whichever friend was absent. For the last two days, Dadu had not asked.

    She felt like tearing the diary up. She had always thought of herself as the caring one. And she knew what staying away from the stall would mean. The absent friend would be her.

    She kept one evening a week for the stall and spent the rest walking round the lake with Dadu. She no longer gets her friends’ new jokes. Dadu walks very slowly and repeats his stories.

    Last night she wrote, “Put off chemistry again. Snapped at Grandma. Dadu had to rest twice before the bridge. Must tell Ma.”
verse:
  devanagari: |-
    नक्तंदिनानि मे यान्ति कथम्भूतस्य सम्प्रति ।
    दुःखभाङ् न भवत्येवं नित्यं सन्निहितस्मृतिः ॥
  translit: |-
    naktaṃdināni me yānti kathambhūtasya samprati
    duḥkhabhāṅ na bhavatyevaṃ nityaṃ sannihitasmṛtiḥ
  wordMeanings:
    - word: नक्तंदिनानि
      hi: रात और दिन
      en: nights and days
    - word: मे
      hi: मेरे
      en: my
    - word: यान्ति
      hi: बीत रहे हैं
      en: are passing
    - word: कथम्भूतस्य
      hi: कैसा रहते हुए, किस दशा में
      en: while I am what kind of person
    - word: सम्प्रति
      hi: इस समय
      en: at present
    - word: दुःखभाक्
      hi: दुख का भागी
      en: one who comes to sorrow
    - word: न
      hi: नहीं
      en: not
    - word: भवति
      hi: होता है
      en: becomes
    - word: एवम्
      hi: इस प्रकार
      en: in this way
    - word: नित्यम्
      hi: सदा
      en: always
    - word: सन्निहित-स्मृतिः
      hi: जिसकी सजगता बनी रहती है
      en: one whose awareness stays present
  meaning:
    hi: ‘इन दिनों मेरे रात-दिन कैसे बीत रहे हैं, मैं कैसा जीवन जी रहा हूँ?’ जो सदा इस प्रकार सजग रहता है, वह दुख का भागी नहीं होता।
    en: ‘What kind of person am I being as my nights and days go by?’ One who always keeps this awareness close does not come to sorrow.
  source:
    hi: अष्टाङ्गहृदय, सूत्रस्थान 2.47
    en: Ashtanga Hridaya, Sutrasthana 2.47
  edition: GRETIL e-text numbering; adhyaya.verse
  context:
    hi: यह श्लोक वाग्भट के अष्टाङ्गहृदय के दिनचर्या अध्याय के अंत के पास आता है। अध्याय सुबह उठने, दाँत साफ़ करने, व्यायाम और स्नान से शुरू होकर दूसरों के साथ अच्छे व्यवहार तक जाता है। इस तरह अपने दिनों को जाँचना भी स्वास्थ्य की दिनचर्या का हिस्सा बनता है।
    en: This verse comes near the end of the chapter on daily routine in Vagbhata’s Ashtanga Hridaya. The chapter moves from rising, cleaning the teeth, exercise and bathing to good conduct towards others. Reviewing one’s days thus becomes part of a healthy routine.
reflection:
  hi: कोई अजनबी सिर्फ़ तुम्हारे पिछले सात दिन देखे, तो उसे क्या लगेगा कि तुम्हारे लिए सबसे ज़रूरी क्या है? क्या वह सही होगा?
  en: If a stranger saw only your last seven days, what would they think matters most to you? Would they be right?
practice:
  hi: 'आज रात मुझे तीन पंक्तियाँ लिखनी हैं: क्या किया, क्या टाला, और किससे कैसा व्यवहार किया।'
  en: 'Tonight I will write three lines: what I did, what I put off, and how I treated people.'
homeTask:
  hi: सोने से पहले पाँच मिनट बैठकर दिन का हाल लिखो। लिखा हुआ दिखाना ज़रूरी नहीं।
  en: Sit for five minutes before bed and write about your day. You need not show anyone what you wrote.
questions:
  - key: q1
    prompt:
      hi: देबोलीना ख़ुद को ख़याल रखने वाली मानती है, पर डायरी में सात बार दादू को टालना दर्ज है। डायरी ने क्या दिखाया?
      en: Debolina thinks herself caring, but her diary shows she put off her grandfather seven times. What has it revealed?
    options:
      - hi: कि उसके पास खाली समय था ही नहीं
        en: That she never had any time to spare
      - hi: कि दादू उससे बहुत ज़्यादा माँगते हैं
        en: That her grandfather demands too much
      - hi: कि उसका स्वभाव बदल नहीं सकता
        en: That her nature cannot be changed
      - hi: कि उसके मानने और करने में अंतर है
        en: That her self-image and acts differ
    correctIndex: 3
    explanation:
      hi: रोज़ का लेखा वह दोहराव दिखा देता है जो अपने बारे में हमारी राय से छिपा रहता है।
      en: A daily record shows patterns that our opinion of ourselves can hide.
  - key: q2
    prompt:
      hi: “नक्तंदिनानि मे यान्ति” में वाग्भट अपने से कौन-सा प्रश्न पूछने को कहते हैं?
      en: With “naktaṃdināni me yānti”, what does Vagbhata tell us to ask ourselves?
    options:
      - hi: मेरे दिन और रात कैसे बीत रहे हैं?
        en: How are my nights and days passing?
      - hi: लोग मेरे बारे में क्या सोचते हैं?
        en: What do people think of me?
      - hi: मेरी आयु कितनी बची है?
        en: How long have I left to live?
      - hi: मुझसे आगे कौन निकल गया?
        en: Who has got ahead of me?
    correctIndex: 0
    explanation:
      hi: नक्तंदिनानि का अर्थ है रात और दिन। प्रश्न अपने वर्तमान जीवन के बारे में है, तुलना के बारे में नहीं।
      en: The word means nights and days. The question is about how you are living now, not about comparison.
  - key: q3
    prompt:
      hi: अष्टाङ्गहृदय में अपने दिनों को जाँचने की सलाह किस विषय के अध्याय में है?
      en: In the Ashtanga Hridaya, the advice to review your days is in the chapter on what?
    options:
      - hi: शल्यक्रिया
        en: Surgical methods
      - hi: ऋतुचर्या
        en: The seasons
      - hi: दिनचर्या
        en: Daily routine
      - hi: विष का उपचार
        en: Treating poisons
    correctIndex: 2
    explanation:
      hi: वाग्भट आत्मनिरीक्षण को स्नान और व्यायाम की तरह रोज़ का काम मानते हैं।
      en: Vagbhata treats self-review as a daily matter, like bathing and exercise.
  - key: q4
    prompt:
      hi: रात को दिन का लेखा लिखते हुए कौन-सी पंक्ति सुधार में सबसे ज़्यादा काम आएगी?
      en: Which line in a nightly review is most useful for changing a habit?
    options:
      - hi: “मुझसे ज़िंदगी में कभी कुछ ठीक नहीं होगा।”
        en: “I am never going to get anything right in life.”
      - hi: “फ़ोन में घंटा गया, कल दूर रखना है।”
        en: “Lost an hour online. Phone away tomorrow.”
      - hi: “दिन ठीक ही था, जैसा रोज़ होता है।”
        en: “The day was all right, much as usual.”
      - hi: “आज जो बिगड़ा, दूसरों की वजह से बिगड़ा।”
        en: “Whatever went wrong was down to others.”
    correctIndex: 1
    explanation:
      hi: अच्छा आत्मनिरीक्षण ठोस बात देखता है और अगला कदम चुनता है। वह ख़ुद को कोसना नहीं है।
      en: A useful review notes something specific and picks a next step. It is not self-punishment.
