topicId: 4
order: 2
title:
  hi: देर तक जागने की होड़
  en: The staying-up contest
pictureDescription:
  hi: कार्तिक की दीदी उसे नई समय-सारणी दिखा रही हैं, जिसमें नींद और खेल की भी जगह है।
  en: Karthik’s sister shows him a new timetable that has room for sleep and cricket.
story:
  hi: |-
    चेन्नई में छमाही परीक्षा से पहले कार्तिक के दोस्तों में नया खेल चला। रात को घड़ी की फ़ोटो भेजो, जो सबसे देर तक जागे वही सबसे बड़ा पढ़ाकू। कार्तिक ने क्रिकेट छोड़ा, फिर नाश्ता। गणित के पर्चे से पहले उसने तीन बजकर दस मिनट की फ़ोटो भेजी और जीत गया।

    सुबह पहला ही सवाल वह था जो उसने पाँच बार हल किया था। वह उसे ताकता रहा। सूत्र ऐसे गायब था जैसे किसी ने बोर्ड पोंछ दिया हो।

    घर आकर बोला, “आज सोऊँगा ही नहीं।”

    नर्सिंग पढ़ रही मीना दीदी ने उसकी समय-सारणी उठाई। “इसमें छह विषय हैं। तू कहाँ है?” उन्होंने नया कागज़ लिया और पहले नींद के साढ़े आठ घंटे रँगे, फिर खाना, फिर आधा घंटा क्रिकेट।

    “इतना समय बरबाद?”

    “दिन का पढ़ा दिमाग नींद में ही पक्का करता है। और बचे घंटों में सचमुच पढ़ना होगा, फ़ोटो नहीं खींचनी।”

    उस रात दस बजे बत्ती बुझाते हुए उसे डर लगा। बाकी सब आगे निकल रहे होंगे। सुबह फ़ोन पर सात घड़ियाँ थीं और एक ताना, “सो गया, बच्चा?”

    गणित के अंक कम ही आए। पर विज्ञान के पर्चे में जितना उसने पढ़ा था, उतना उसे याद रहा।
  en: |-
    Before the half-yearly exams in Chennai, Karthik’s friends invented a game. You posted a photo of your clock at night, and whoever stayed up latest was the most serious student. Karthik gave up cricket, then breakfast. The night before maths, he posted ten past three and won.

    The very first question was one he had solved five times. He stared at it. The formula was gone, as if someone had wiped a board.

    “Tonight I won’t sleep at all,” he announced at home.

    His sister Meena, a nursing student, picked up his timetable. “I can see six subjects here. Where are you?” On a fresh sheet she shaded in eight and a half hours of sleep, then meals, then thirty minutes of cricket.

    “All that time wasted?”

    “Sleep is when your brain stores things. And in the other hours you’ll actually study, instead of photographing clocks.”

    Switching off the light at ten was frightening. Everyone else must be getting ahead. By morning his phone held seven clocks and one message: “Did baby fall asleep?”

    His maths marks were poor, and nothing could change that. But in the science paper, what he had studied was still there.
verse:
  devanagari: |-
    युक्ताहारविहारस्य युक्तचेष्टस्य कर्मसु ।
    युक्तस्वप्नावबोधस्य योगो भवति दुःखहा ॥
  translit: |-
    yuktāhāravihārasya yuktaceṣṭasya karmasu
    yuktasvapnāvabodhasya yogo bhavati duḥkhahā
  wordMeanings:
    - word: युक्त-आहार-विहारस्य
      hi: संतुलित भोजन और घूमने-फिरने वाले का
      en: for one balanced in food and recreation
    - word: युक्त-चेष्टस्य
      hi: संतुलित प्रयास करने वाले का
      en: for one balanced in effort
    - word: कर्मसु
      hi: कामों में
      en: in work
    - word: युक्त-स्वप्न-अवबोधस्य
      hi: संतुलित सोने और जागने वाले का
      en: for one balanced in sleep and waking
    - word: योगः
      hi: योग
      en: yoga
    - word: भवति
      hi: होता है
      en: becomes
    - word: दुःखहा
      hi: दुख मिटाने वाला
      en: the remover of sorrow
  meaning:
    hi: जिसका खान-पान और घूमना-फिरना संतुलित है, जो कामों में उचित प्रयास करता है और जिसका सोना-जागना नियमित है, उसके लिए योग दुख मिटाने वाला होता है।
    en: For one who is balanced in food and recreation, balanced in effort at work, and balanced in sleep and waking, yoga becomes the remover of sorrow.
  source:
    hi: श्रीमद्भगवद्गीता 6.17
    en: Bhagavad Gita 6.17
  edition: Standard 700-verse text (Advaita Sharada); adhyaya.verse
reflection:
  hi: 'दबाव बढ़ने पर तुम सबसे पहले क्या छोड़ते हो: नींद, खाना या खेल? अगले दिन उसका क्या असर होता है?'
  en: 'Under pressure, which do you drop first: sleep, food or play? What does that do to the next day?'
practice:
  hi: आज मुझे सोने का समय पहले से तय करना है और उसी समय बत्ती बुझानी है।
  en: Today I will choose my bedtime in advance and switch off the light on time.
homeTask:
  hi: कल की समय-सारणी बनाओ जिसमें पढ़ाई, भोजन, खेल और कम से कम आठ घंटे की नींद हो, और घर में दिखाओ।
  en: Show your family a timetable for tomorrow with study, meals, play and at least eight hours of sleep.
questions:
  - key: q1
    prompt:
      hi: कार्तिक रात तीन बजे तक पढ़ा और परीक्षा में अच्छी तरह याद किया हुआ सूत्र भूल गया। सबसे संभावित कारण क्या था?
      en: Karthik studied until three in the morning, then forgot a formula he knew well. What is the likeliest cause?
    options:
      - hi: उसने अभ्यास कम किया था
        en: He had practised too little
      - hi: दिमाग को आराम नहीं मिला था
        en: His brain had had no rest
      - hi: वह क्रिकेट बहुत खेल रहा था
        en: He had played too much cricket
      - hi: सवाल पाठ्यक्रम से बाहर था
        en: The sum was off the syllabus
    correctIndex: 1
    explanation:
      hi: नींद की कमी से ध्यान और याददाश्त दोनों कमज़ोर पड़ते हैं।
      en: Lack of sleep weakens both attention and memory.
  - key: q2
    prompt:
      hi: गीता के “युक्ताहारविहारस्य” में “युक्त” का क्या भाव है?
      en: In the Gita’s “yuktāhāravihārasya”, what does “yukta” mean?
    options:
      - hi: संतुलित
        en: Balanced
      - hi: कम से कम
        en: Minimal
      - hi: मनचाहा
        en: As one pleases
      - hi: स्वादिष्ट
        en: Delicious
    correctIndex: 0
    explanation:
      hi: युक्त यानी न बहुत अधिक, न बहुत कम।
      en: Yukta means neither too much nor too little.
  - key: q3
    prompt:
      hi: गीता के अनुसार खाने, काम और नींद में संतुलन रखने वाले के लिए योग “दुःखहा” होता है। इसका अर्थ?
      en: The Gita says that for a balanced person yoga becomes “duḥkhahā”. What does that mean?
    options:
      - hi: दुख छिपाने वाला
        en: A mask for sorrow
      - hi: दुख बढ़ाने वाला
        en: A cause of sorrow
      - hi: दुख याद दिलाने वाला
        en: A reminder of sorrow
      - hi: दुख दूर करने वाला
        en: A remover of sorrow
    correctIndex: 3
    explanation:
      hi: “दुःखहा” का अर्थ है दुख को मिटाने वाला।
      en: “Duḥkhahā” means that which destroys sorrow.
  - key: q4
    prompt:
      hi: परीक्षा में एक हफ़्ता बचा है। कौन-सी योजना संतुलित है?
      en: Exams are a week away. Which plan is balanced?
    options:
      - hi: छह दिन आराम, आख़िरी रात पढ़ाई
        en: Six days off, then one long night
      - hi: दिन भर पढ़ाई, दोपहर का खाना बंद
        en: Study all day and skip every lunch
      - hi: रोज़ पढ़ाई, थोड़ा खेल, पूरी नींद
        en: Daily study, some play, full sleep
      - hi: ख़ूब नींद, ख़ूब खेल, मन हो तो पढ़ाई
        en: Lots of play, study if in the mood
    correctIndex: 2
    explanation:
      hi: संतुलन में मेहनत भी शामिल है और आराम भी।
      en: Balance includes real effort as well as real rest.
