topicId: 5
order: 1
title:
  hi: दो भाषाओं की कॉपी
  en: A notebook in two languages
pictureDescription:
  hi: कक्षा के बाद ख़ुशबू अपनी शब्दों वाली कॉपी लेकर भौतिकी के शिक्षक से सवाल पूछ रही है।
  en: After class, Khushboo takes her notebook of terms to her physics teacher with a question.
story:
  hi: |-
    गाँव के स्कूल में ख़ुशबू हमेशा अव्वल आई थी। लखनऊ में ग्यारहवीं की पहली भौतिकी परीक्षा में उसे पचास में सात मिले। यहाँ सब अंग्रेज़ी में था। एक बार उसने सवाल पूछा, तो उच्चारण पर कक्षा हँस पड़ी। फिर उसने नहीं पूछा।

    हँसने वाले अगले दिन भूल गए। पर एक आवाज़ हर रात कहती रही, “तेरे बस का नहीं है। लौट जा।” विषय बदलने का फ़ॉर्म बस्ते में था।

    एक शाम छोटे भाई ने फ़ोन पर कहा कि उससे गणित नहीं होगा। “ख़बरदार!” ख़ुशबू बोली। “नया है, इसलिए कठिन है। बता, कहाँ अटका?” फ़ोन रखकर वह देर तक बैठी रही। अपने से उसने ऐसे कभी बात नहीं की थी।

    उसने उत्तर पुस्तिका निकाली। कहाँ अटकी थी? जिस शब्द पर सवाल छोड़ा था, उसका मतलब तो त्वरण था। त्वरण उसे आता था! उसने एक कॉपी के पन्ने बीच से मोड़े, एक ओर अंग्रेज़ी, दूसरी ओर हिंदी। अगले दिन काँपती आवाज़ में वर्मा सर से रोज़ के दस मिनट माँगे। समय सिर्फ़ खाने की छुट्टी में था, जब बाकी लड़कियों की दोस्तियाँ बन रही थीं।

    छमाही में चौबीस आए। अव्वल वह अब भी नहीं थी। रात को वही आवाज़ बोली, “बस चौबीस?”

    “सात से चौबीस,” ख़ुशबू ने कहा, और कॉपी खोल ली।
  en: |-
    In her village school, Khushboo had always come first. In her first physics test in Lucknow, she scored seven out of fifty. Everything here was in English. She asked one question, the class laughed at her pronunciation, and she did not ask another.

    They had forgotten by morning. But one voice kept on every night. “You can’t do this. Go home.” The form for changing subjects was already in her bag.

    One evening her little brother rang to say that he was hopeless at maths. “Don’t you dare!” she said. “It’s hard because it’s new. Where exactly are you stuck?” Afterwards she sat very still. She had never spoken to herself like that.

    She took out her test. Where exactly was she stuck? She looked up acceleration, and found that she had known it for years, in Hindi. She ruled a notebook into two columns. Next day, her voice shaking, she asked Verma Sir for ten minutes daily. His only free time was lunch, when the other girls were making friends.

    In the half-yearly exam she scored twenty-four, nowhere near first. That night the voice said, “Only twenty-four?”

    “Up from seven,” said Khushboo, and opened the notebook.
verse:
  devanagari: |-
    उद्धरेदात्मनात्मानं नात्मानमवसादयेत् ।
    आत्मैव ह्यात्मनो बन्धुरात्मैव रिपुरात्मनः ॥
  translit: |-
    uddharedātmanātmānaṃ nātmānamavasādayet
    ātmaiva hyātmano bandhurātmaiva ripurātmanaḥ
  wordMeanings:
    - word: उद्धरेत्
      hi: ऊपर उठाए
      en: one should lift up
    - word: आत्मना
      hi: अपने द्वारा
      en: by oneself
    - word: आत्मानम्
      hi: अपने को
      en: oneself
    - word: न
      hi: नहीं
      en: not
    - word: आत्मानम्
      hi: अपने को
      en: oneself
    - word: अवसादयेत्
      hi: नीचे गिराए
      en: one should let sink
    - word: आत्मा
      hi: स्वयं
      en: the self
    - word: एव
      hi: ही
      en: alone
    - word: हि
      hi: क्योंकि
      en: for
    - word: आत्मनः
      hi: अपना
      en: one's own
    - word: बन्धुः
      hi: मित्र
      en: friend
    - word: आत्मा
      hi: स्वयं
      en: the self
    - word: एव
      hi: ही
      en: alone
    - word: रिपुः
      hi: शत्रु
      en: enemy
    - word: आत्मनः
      hi: अपना
      en: one's own
  meaning:
    hi: मनुष्य अपने ही प्रयत्न से अपने को ऊपर उठाए, अपने को गिरने न दे; क्योंकि वह स्वयं ही अपना मित्र है और स्वयं ही अपना शत्रु।
    en: Lift yourself up by your own effort, and do not let yourself sink. For you yourself are your own friend, and you yourself are your own enemy.
  source:
    hi: भगवद्गीता 6.5
    en: Bhagavad Gita 6.5
  edition: Standard text of 700 verses, as in the BORI critical edition
  context:
    hi: गीता के छठे अध्याय में कृष्ण अर्जुन को ध्यान और मन के संयम की शिक्षा देते हैं। अगला श्लोक बताता है कि जिसने अपने को जीत लिया, वही अपना मित्र है। इसी अध्याय में अर्जुन कहते हैं कि मन को रोकना वायु को रोकने जैसा कठिन है, और कृष्ण अभ्यास और वैराग्य का उपाय बताते हैं।
    en: 'In the sixth chapter of the Gita, Krishna teaches Arjuna meditation and mastery of the mind. The next verse explains that the self is a friend to one who has mastered it. Later in the chapter Arjuna objects that the mind is as hard to hold as the wind, and Krishna answers: by practice and detachment.'
reflection:
  hi: नाकाम होने पर तुम अपने से क्या कहते हो? क्या वही शब्द किसी ऐसे से कहोगे जिससे तुम्हें प्यार है?
  en: What do you say to yourself when you fail? Would you say those words to someone you love?
practice:
  hi: आज मुझे “मुझसे नहीं होगा” की जगह यह लिखना है कि मुश्किल ठीक किस जगह है।
  en: Today, instead of saying “I can’t”, I will write down exactly where I am stuck.
homeTask:
  hi: सबसे कठिन विषय पर बीस मिनट लगाओ और घर में बताओ कि कौन-सी एक बात साफ़ हुई।
  en: Spend twenty minutes on your hardest subject, and tell someone at home one thing that became clear.
questions:
  - key: q1
    prompt:
      hi: सहपाठी हँसकर भूल गए, पर ख़ुशबू रोज़ अपने से कहती है, “तेरे बस का नहीं।” अब उसे सबसे ज़्यादा क्या रोक रहा है?
      en: Her classmates have forgotten their laughter, but Khushboo tells herself daily, “You can’t.” What holds her back most now?
    options:
      - hi: सहपाठियों का रोज़ का मज़ाक
        en: Her classmates’ daily teasing
      - hi: विज्ञान में रुचि की कमी
        en: A lack of interest in science
      - hi: अपने बारे में उसका फ़ैसला
        en: Her own verdict on herself
      - hi: शिक्षक का मदद से इनकार
        en: A teacher’s refusal to help
    correctIndex: 2
    explanation:
      hi: भाषा की कठिनाई असली है, पर उसका हल खोजने से उसे अपनी ही आवाज़ रोक रही है।
      en: The language barrier is real, but it is her own voice that stops her from tackling it.
  - key: q2
    prompt:
      hi: गीता के “आत्मैव ह्यात्मनो बन्धुः” के अनुसार मनुष्य का मित्र कौन है?
      en: According to the Gita’s “ātmaiva hy ātmano bandhuḥ”, who is a person’s friend?
    options:
      - hi: वह स्वयं
        en: Their own self
      - hi: उसका गुरु
        en: Their teacher
      - hi: उसका भाग्य
        en: Their fortune
      - hi: उसका परिवार
        en: Their family
    correctIndex: 0
    explanation:
      hi: श्लोक कहता है कि मनुष्य स्वयं ही अपना मित्र है और स्वयं ही अपना शत्रु।
      en: The verse says that you are your own friend, and also your own enemy.
  - key: q3
    prompt:
      hi: गीता का “नात्मानमवसादयेत्” किस बात से रोकता है?
      en: What does the Gita’s “nātmānam avasādayet” warn against?
    options:
      - hi: दूसरों से मदद लेने से
        en: Accepting others’ help
      - hi: अपने को गिरने देने से
        en: Letting yourself sink
      - hi: ऊँचा लक्ष्य रखने से
        en: Aiming too high
      - hi: अपनी भूल मानने से
        en: Admitting a mistake
    correctIndex: 1
    explanation:
      hi: इसका अर्थ है, अपने को नीचे न गिराए। मदद माँगना तो अपने को उठाने का ही एक तरीका है।
      en: It means one should not let oneself sink. Asking for help is one way of lifting yourself.
  - key: q4
    prompt:
      hi: नए स्कूल में गणित समझ नहीं आ रहा। अपना मित्र बनने का सबसे अच्छा तरीका क्या है?
      en: You cannot follow maths at your new school. How can you best be your own friend?
    options:
      - hi: कठिनाई पहचानकर मदद माँगना
        en: Pinpoint the gap and ask for help
      - hi: जोश लाने के लिए ख़ुद को कोसना
        en: Scold yourself to stay motivated
      - hi: किसी को कमज़ोरी पता न चलने देना
        en: Make sure nobody sees you struggling
      - hi: मान लेना कि सब अपने आप ठीक होगा
        en: Trust that it will sort itself out
    correctIndex: 0
    explanation:
      hi: अच्छा मित्र न कोसता है, न बहलाता है। वह अगला कदम उठाने में साथ देता है।
      en: A good friend neither insults you nor fools you, but helps you take the next step.
