topicId: 6
order: 2
title:
  hi: बस एक राउंड और
  en: One more round
pictureDescription:
  hi: रात में जोएल फ़ोन हाथ में लिए सुबह के फ़ुटबॉल ट्रायल के बारे में सोच रहा है।
  en: Late at night, Joel holds his phone and thinks of the morning’s football trial.
story:
  hi: |-
    माँ रात की ड्यूटी पर मडगाँव के अस्पताल जा चुकी थीं और दादाजी सो गए थे। जाते-जाते माँ ने बस इतना कहा था, “सुबह छह बजे फ़ुटबॉल का ट्रायल है। मैं फ़ोन करके नहीं पूछूँगी।”

    नौ बजे जोएल ने सोचा, एक राउंड खेल लेता हूँ। हारा, तो लगा हारकर कैसे सोऊँ। जीता, तो लगा जीतते हुए कैसे छोड़ूँ। घड़ी देखी, तो पौने ग्यारह बज रहे थे।

    “बस एक और!” कान में रायन चिल्लाया। “तू गया, तो पूरी टीम नीचे खिसक जाएगी।” रायन को भी सुबह उसी ट्रायल में जाना था।

    परदे पर उलटी गिनती चल रही थी। दस, नौ, आठ। कुछ न करो, तो अगला राउंड अपने आप शुरू हो जाता था। जोएल को अचानक सूझा कि इस खेल में आख़िरी राउंड तो बनाया ही नहीं गया। दरवाज़े के पास उसकी गेंद रखी थी। चार, तीन।

    “मैं जा रहा हूँ।”

    “गद्दार!”

    उसने फ़ोन बंद करके अलमारी में रख दिया। देर तक अँगूठे चादर पर फड़कते रहे।

    सुबह टाँगें थोड़ी भारी थीं और उसे पता था क्यों। फिर भी आख़िरी सीटी तक वह दौड़ता रहा। सूची शुक्रवार को आनी थी। कोच ने रायन का नाम तीन बार पुकारा, फिर अगला नाम पढ़ दिया।
  en: |-
    His mother had left for her night shift at the hospital in Margao, and Grandpa was asleep. All she had said was, “Your football trial is at six. I won’t be ringing to check.”

    At nine, Joel decided on one round. He lost, and you can’t sleep on a loss. He won, and you can’t stop while winning. When he looked up, it was a quarter to eleven.

    “One more!” Ryan shouted in his ear. “If you leave, the whole squad drops a rank.” Ryan had the same trial in the morning.

    The screen was counting down. Ten, nine, eight. If you did nothing, the next round simply began. It struck Joel that nobody had built a last round into this game. His football lay by the door. Four, three.

    “I’m off.”

    “Traitor!”

    He shut the phone in the cupboard. For a long time his thumbs twitched on the sheet.

    At six his legs were a little heavy, and he knew why. Still, he ran until the final whistle. The list would go up on Friday. The coach called Ryan’s name three times, then read out the next one.
verse:
  devanagari: |-
    आपदां कथितः पन्था इन्द्रियाणामसंयमः ।
    तज्जयः सम्पदां मार्गो येनेष्टं तेन गम्यताम् ॥
  translit: |-
    āpadāṃ kathitaḥ panthā indriyāṇāmasaṃyamaḥ
    tajjayaḥ sampadāṃ mārgo yeneṣṭaṃ tena gamyatām
  wordMeanings:
    - word: आपदाम्
      hi: विपत्तियों का
      en: of troubles
    - word: कथितः
      hi: कहा गया है
      en: is said to be
    - word: पन्थाः
      hi: रास्ता
      en: the road
    - word: इन्द्रियाणाम्
      hi: इन्द्रियों का
      en: of the senses
    - word: असंयमः
      hi: असंयम, वश में न होना
      en: lack of control
    - word: तज्जयः
      hi: उन पर विजय
      en: mastery over them
    - word: सम्पदाम्
      hi: सुख-समृद्धि का
      en: of good fortune
    - word: मार्गः
      hi: मार्ग
      en: the road
    - word: येन
      hi: जिस (मार्ग) से
      en: by whichever
    - word: इष्टम्
      hi: इच्छा हो
      en: you wish
    - word: तेन
      hi: उसी से
      en: by that one
    - word: गम्यताम्
      hi: जाइए
      en: go
  meaning:
    hi: इन्द्रियों को वश में न रखना विपत्तियों का रास्ता कहा गया है, और उन्हें जीत लेना सुख-समृद्धि का। अब जिस रास्ते से चाहो, उसी से जाओ।
    en: Letting the senses run loose is called the road to trouble; mastering them is the road to good fortune. Take whichever road you choose.
  source:
    hi: हितोपदेश, मित्रलाभ 29
    en: Hitopadesha, Mitralabha 29
  edition: Gangavishnu Shrikrishnadas edition (Lakshmi Venkateshwar Press, Kalyan); some editions of the Hitopadesha omit this verse
  variantNote: The e-text has the misprint मार्गों for मार्गो; the correct form is confirmed by Mahasubhashitasangraha 4912.
reflection:
  hi: 'तुम्हारा “बस एक और” क्या है? रुकने का फ़ैसला कौन करता है: तुम, कोई बड़ा या ख़त्म होती बैटरी?'
  en: 'What is your “just one more”? Who decides when it stops: you, an adult or the battery?'
practice:
  hi: आज खेल या वीडियो शुरू करने से पहले मुझे रुकने का समय तय करना है और उसे निभाना है।
  en: Today I will set a stopping time before I start a game or video, and keep to it.
homeTask:
  hi: घर में बताओ कि स्क्रीन कितने बजे बंद होगी, और उस समय बिना कहे उसे बंद करो।
  en: Tell your family when your screen will go off, and switch it off then without being asked.
questions:
  - key: q1
    prompt:
      hi: जोएल को सुबह जल्दी उठना है, पर ऑनलाइन खेल में हर राउंड के बाद अगला अपने आप शुरू हो जाता है। उसे क्या समझना चाहिए?
      en: Joel must be up early, but his online game starts a new round whenever one ends. What should he realise?
    options:
      - hi: खेल ही बता देगा कि कब रुकना है
        en: The game will tell him when to stop
      - hi: रुकना उसे ख़ुद तय करना होगा
        en: He must choose to stop
      - hi: एक और जीत से मन भर जाएगा
        en: One more win will satisfy him
      - hi: टीम की रैंक नींद से ज़्यादा ज़रूरी है
        en: His rank matters more than sleep
    correctIndex: 1
    explanation:
      hi: अगला राउंड अपने आप शुरू होता था, इसलिए रुकना उसे ही चुनना था।
      en: Each round started automatically, so stopping had to be his own choice.
  - key: q2
    prompt:
      hi: हितोपदेश “आपदां पन्थाः”, यानी मुसीबतों का रास्ता, किसे कहता है?
      en: What does the Hitopadesha call “āpadāṃ panthāḥ”, the road to trouble?
    options:
      - hi: अनजान जगह की यात्रा करना
        en: Travelling to unknown places
      - hi: दोस्तों की बात टाल देना
        en: Saying no to your friends
      - hi: इंद्रियों पर काबू न रखना
        en: Letting the senses run loose
      - hi: कठिन लक्ष्य चुन लेना
        en: Choosing a very difficult goal
    correctIndex: 2
    explanation:
      hi: “इन्द्रियाणाम् असंयमः” मुसीबत का रास्ता है, और उन पर जीत समृद्धि का।
      en: Uncontrolled senses lead to trouble. Mastering them leads to good fortune.
  - key: q3
    prompt:
      hi: संयम और असंयम के दो रास्ते बताकर श्लोक कहता है, “येनेष्टं तेन गम्यताम्।” इसका आशय?
      en: After describing two roads, a verse says “yeneṣṭaṃ tena gamyatām”. What is its point?
    options:
      - hi: चुनाव तुम्हारे हाथ में है
        en: The choice is yours
      - hi: दोनों रास्ते एक जैसे हैं
        en: Both roads are alike
      - hi: रास्ता भाग्य तय करता है
        en: Fate picks the road
      - hi: भीड़ के पीछे चलना चाहिए
        en: Follow the crowd
    correctIndex: 0
    explanation:
      hi: इसका अर्थ है, जिस रास्ते चाहो उस पर जाओ। नतीजे पहले ही बता दिए गए हैं।
      en: It means “take whichever you wish”. You have been told where each one leads.
  - key: q4
    prompt:
      hi: एक के बाद एक वीडियो अपने आप चलते हैं और तुम रोज़ देर से सोते हो। कौन-सा उपाय सबसे कारगर है?
      en: Videos keep playing one after another, and you stay up late every night. What will work best?
    options:
      - hi: नींद आने तक देखते रहना
        en: Keep watching until you feel sleepy
      - hi: छोटे-छोटे वीडियो ही देखना
        en: Watch only the very short videos
      - hi: रोशनी घटाकर बिस्तर में देखना
        en: Dim the screen and watch in bed
      - hi: ऑटोप्ले बंद करके समय तय करना
        en: Turn off autoplay and set a limit
    correctIndex: 3
    explanation:
      hi: शुरू करने से पहले सीमा तय करना, बीच में रुकने से आसान है।
      en: Setting a limit beforehand is easier than stopping midway.
