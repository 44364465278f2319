topicId: 2
order: 3
title:
  hi: सात नंबर की जर्सी
  en: The number seven shirt
pictureDescription:
  hi: तोम्बा पैर में प्लास्टर बाँधे बैठे बिकाश को अपनी कॉपी दे रहा है।
  en: Tomba hands his notebook to Bikash, who sits with his ankle in plaster.
story:
  hi: |-
    जब ख़बर आई कि बिकाश का टखना टूट गया है, तो तोम्बा को सबसे पहले ख़ुशी हुई। बस एक पल के लिए, पर हुई। इसी बिकाश ने इम्फाल आते ही फ़ुटबॉल टीम में उसकी जगह ली थी, और सबके सामने पूछा था, “बेंच आरामदेह है न?”

    शिक्षिका ने पूछा कि उसके घर पढ़ाई का काम कौन पहुँचाएगा। परीक्षा में महीना भर था। बिकाश की गली में सिर्फ़ तोम्बा रहता था।

    “रहने दे,” दोस्त ने कोहनी मारी। “उसे भी तो पता चले।”

    तोम्बा ने उस दिन हाथ नहीं उठाया। पर शाम को गली से गुज़रा, तो बिकाश आँगन में अकेला बैठा मैदान से आती सीटियाँ सुन रहा था। तोम्बा वह चेहरा पहचानता था। बेंच पर उसका अपना चेहरा ऐसा ही रहता था। उसने फाटक खोल दिया।

    “मज़ा लेने आए हो?”

    “बीजगणित लाया हूँ। उसमें कोई मज़ा नहीं है।”

    वह अगली शाम भी गया, और उसके बाद भी। नौवें दिन बिकाश ने कॉपी से नज़र उठाए बिना कहा, “वह बेंच वाली बात मुझे नहीं कहनी चाहिए थी।”

    “हाँ, नहीं कहनी चाहिए थी। अगला सवाल करो।”

    ठीक होने पर सात नंबर की जर्सी फिर बिकाश को मिली। तोम्बा को बुरा लगा। फिर भी पहले गोल पर उसने पाया कि वह खड़ा होकर चिल्ला रहा है।
  en: |-
    When Tomba heard that Bikash had broken his ankle, the first thing he felt was glad. Only for a second, but he felt it. Bikash had moved to Imphal, taken his place in the football team and asked, in front of everyone, “Is the bench comfortable?”

    The teacher wanted someone to carry notes to his house. Exams were a month away, and only Tomba lived in that lane.

    “Don’t,” a friend muttered. “Let him see how it feels.”

    Tomba kept his hand down. But that evening he passed Bikash sitting alone in the yard, listening to the whistles from the field. Tomba knew that face. He had worn it all season. He opened the gate.

    “Come to enjoy this?”

    “I’ve brought algebra. Nobody enjoys it.”

    He went back every evening. On the ninth, Bikash said, without looking up, “I shouldn’t have said that about the bench.”

    “No, you shouldn’t. Next sum.”

    When the ankle healed, the number seven shirt went back to Bikash. That hurt. Still, at the first goal, Tomba found himself on his feet, yelling.
verse:
  devanagari: |-
    अद्वेष्टा सर्वभूतानां मैत्रः करुण एव च ।
    निर्ममो निरहङ्कारः समदुःखसुखः क्षमी ॥
  translit: |-
    adveṣṭā sarvabhūtānāṃ maitraḥ karuṇa eva ca
    nirmamo nirahaṅkāraḥ samaduḥkhasukhaḥ kṣamī
  wordMeanings:
    - word: अद्वेष्टा
      hi: द्वेष न रखने वाला
      en: one who bears no hatred
    - word: सर्वभूतानाम्
      hi: सभी प्राणियों के प्रति
      en: towards all beings
    - word: मैत्रः
      hi: मित्रता का भाव रखने वाला
      en: friendly
    - word: करुणः
      hi: दयालु
      en: compassionate
    - word: एव
      hi: ही
      en: indeed
    - word: च
      hi: और
      en: and
    - word: निर्ममः
      hi: ‘यह मेरा है’ के मोह से मुक्त
      en: free of possessiveness
    - word: निरहङ्कारः
      hi: अहंकार से मुक्त
      en: free of ego
    - word: सम-दुःख-सुखः
      hi: दुख और सुख में एक-सा
      en: steady in sorrow and joy
    - word: क्षमी
      hi: क्षमा करने वाला
      en: forgiving
  meaning:
    hi: जो किसी प्राणी से द्वेष नहीं रखता, सबका मित्र और दयालु है, ‘मेरा-मेरा’ और अहंकार से मुक्त है, सुख-दुख में एक-सा रहता है और क्षमा करता है (अगले श्लोक में श्रीकृष्ण कहते हैं कि ऐसा भक्त उन्हें प्रिय है)।
    en: One who hates no being, who is friendly and compassionate, free of possessiveness and ego, steady in sorrow and joy, and forgiving (such a devotee, Krishna says in the next verse, is dear to him).
  source:
    hi: श्रीमद्भगवद्गीता 12.13
    en: Bhagavad Gita 12.13
  edition: Standard 700-verse text (Advaita Sharada); adhyaya.verse
reflection:
  hi: क्या कभी किसी की मुसीबत पर तुम्हें मन ही मन ख़ुशी हुई है? उस भावना के बाद तुमने क्या किया?
  en: Have you ever been secretly glad at someone’s bad luck? What did you do after that feeling?
practice:
  hi: आज मुझे उस व्यक्ति के लिए एक भला काम करना है जिससे मेरी कम बनती है।
  en: Today I will do one kind thing for someone I do not get along with.
homeTask:
  hi: घर में जिससे पिछली बार झगड़ा हुआ था, उसके किसी काम में हाथ बँटाओ।
  en: Help with a chore for the person at home you last quarrelled with.
questions:
  - key: q1
    prompt:
      hi: तोम्बा पूरे सत्र टीम से बाहर बैठा। अब उसका घायल प्रतिद्वंद्वी अकेला बैठा है, और तोम्बा बिना कहे, बिना स्वार्थ मदद करता है। क्यों?
      en: Tomba spent a season on the bench. Now his injured rival sits alone, and Tomba helps, unasked and wanting nothing. Why?
    options:
      - hi: वह बाहर बैठने का दुख जानता है
        en: He knows how being left out feels
      - hi: उसे अपनी जर्सी वापस चाहिए
        en: He wants to get his shirt back
      - hi: शिक्षिका ने उसे आदेश दिया है
        en: His teacher has ordered him to go
      - hi: वह उससे माफ़ी मँगवाना चाहता है
        en: He wants to force an apology
    correctIndex: 0
    explanation:
      hi: उसने दूसरे के चेहरे पर अपना ही दुख पहचाना। करुणा यहीं से शुरू होती है।
      en: He recognised his own unhappiness on another face. Compassion starts there.
  - key: q2
    prompt:
      hi: गीता में “अद्वेष्टा सर्वभूतानाम्” कौन है?
      en: In the Gita, who is “adveṣṭā sarvabhūtānām”?
    options:
      - hi: जो किसी से नहीं हारता
        en: One who loses to nobody
      - hi: जो किसी से बैर नहीं रखता
        en: One who hates no being
      - hi: जो किसी से नहीं मिलता
        en: One who meets nobody
      - hi: जो किसी से कुछ नहीं माँगता
        en: One who asks for nothing
    correctIndex: 1
    explanation:
      hi: द्वेष का अर्थ है बैर। अद्वेष्टा किसी भी प्राणी से बैर नहीं रखता।
      en: Dveṣa is hatred. An adveṣṭā bears none towards any being.
  - key: q3
    prompt:
      hi: कौन-सा खिलाड़ी “समदुःखसुखः” है?
      en: Which player is “samaduḥkhasukhaḥ”?
    options:
      - hi: जो केवल आसान मैच ही खेलना चाहे
        en: One who plays only easy matches
      - hi: जो हारने पर साथियों को दोष दे
        en: One who blames others for a loss
      - hi: जो हार और जीत दोनों में सधा रहे
        en: One who is steady, win or lose
      - hi: जो जीतने पर सबको चिढ़ाता फिरे
        en: One who teases others after a win
    correctIndex: 2
    explanation:
      hi: इसका अर्थ है दुख और सुख में संतुलन न खोना।
      en: The word means keeping your balance in sorrow and in joy.
  - key: q4
    prompt:
      hi: पिछले हफ़्ते तुम्हें चिढ़ाने वाले सहपाठी की किताबें सीढ़ियों पर बिखर गईं। करुणा क्या कहती है?
      en: A classmate who teased you last week drops his books on the stairs. What is the compassionate thing to do?
    options:
      - hi: पहले माफ़ी मँगवाना, फिर मदद करना
        en: Help once he has apologised
      - hi: न देखने का बहाना करके निकल जाना
        en: Pretend not to have seen
      - hi: मदद करके सबको अपना एहसान बताना
        en: Help, then boast about it
      - hi: किताबें उठाने में मदद करना
        en: Help him pick them up
    correctIndex: 3
    explanation:
      hi: मदद की शर्त नहीं होती। चिढ़ाने की बात उससे अलग से की जा सकती है।
      en: Help needs no conditions. You can still talk to him about the teasing later.
