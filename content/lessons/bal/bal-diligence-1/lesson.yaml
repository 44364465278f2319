topicId: 5
order: 1
title:
  hi: ईंटों वाली टीम
  en: A team of bricks
pictureDescription:
  hi: शाम के समय सलोमी हॉकी की गेंद को ईंटों के बीच से निकालने का अभ्यास कर रही है।
  en: In the evening light, Salomi practises dribbling a hockey ball between bricks.
story:
  hi: |-
    सपनों में सलोमी रोज़ गोल करती थी। पूरा सिमडेगा तालियाँ बजाता था। पर जब सहेलियाँ हॉकी के अभ्यास के लिए बुलातीं, वह कहती, “तुम जाओ, मुझे तो आता है।”

    टीम चुनने के दिन गेंद तीन बार उसकी स्टिक से छिटक गई। सूची में उसका नाम नहीं था। “पर सबसे ज़्यादा मन तो मेरा था!” वह रुआँसी हो गई। कोच दीदी बोलीं, “गेंद को तुम्हारे मन का पता नहीं। वह तो हाथों को पहचानती है।”

    उस शाम सलोमी ने खेत के पास ईंटें कतार में रखीं। दाएँ, बाएँ, ठक! गेंद टकराती, वह फिर शुरू करती। हथेलियाँ दुखतीं, तो थोड़ा सुस्ता लेती।

    बीसवें दिन गेंद एक भी ईंट छुए बिना पार निकल गई। ताली बजाने वाला वहाँ कोई नहीं था, बस एक बकरी थी। सलोमी हँसी और बोली, “एक बार और!”
  en: |-
    In her daydreams, Salomi scored goals every day, and all of Simdega cheered. But when her friends called her to hockey practice, she said, “You go. I already know how.”

    On selection day, the ball slipped off her stick three times. Her name was not on the list. “But I wanted it more than anyone!” she said. “The ball doesn’t know what you want,” said the coach. “It only knows your hands.”

    That evening, Salomi lined up some bricks beside the field. Right, left, clack! Whenever the ball hit one, she began again. When her palms ached, she took a short rest.

    On the twentieth day, it went through without touching a single brick. There was nobody to cheer, only a goat. Salomi grinned at it. “Once more!”
verse:
  devanagari: |-
    उद्यमेन हि सिध्यन्ति कार्याणि न मनोरथैः ।
    न हि सुप्तस्य सिंहस्य प्रविशन्ति मुखे मृगाः ॥
  translit: |-
    udyamena hi sidhyanti kāryāṇi na manorathaiḥ
    na hi suptasya siṃhasya praviśanti mukhe mṛgāḥ
  wordMeanings:
    - word: उद्यमेन
      hi: परिश्रम से
      en: by effort
    - word: हि
      hi: ही
      en: indeed
    - word: सिध्यन्ति
      hi: पूरे होते हैं
      en: get done
    - word: कार्याणि
      hi: काम
      en: tasks
    - word: न
      hi: नहीं
      en: not
    - word: मनोरथैः
      hi: केवल इच्छाओं से
      en: by wishes
    - word: न
      hi: नहीं
      en: not
    - word: हि
      hi: क्योंकि
      en: for
    - word: सुप्तस्य
      hi: सोए हुए
      en: sleeping
    - word: सिंहस्य
      hi: सिंह के
      en: of a lion
    - word: प्रविशन्ति
      hi: प्रवेश करते हैं
      en: enter
    - word: मुखे
      hi: मुँह में
      en: into the mouth
    - word: मृगाः
      hi: हिरन
      en: deer
  meaning:
    hi: काम परिश्रम से ही पूरे होते हैं, केवल चाहने से नहीं। सोए हुए सिंह के मुँह में हिरन अपने आप नहीं चले आते।
    en: Work gets done by effort, not by wishing. Deer do not walk into the mouth of a sleeping lion.
  source:
    hi: हितोपदेश, प्रस्ताविका 36
    en: Hitopadesha, Prologue 36
  edition: GRETIL e-text numbering (0.36); printed editions differ by a few verses
practice:
  hi: आज मुझे पंद्रह मिनट उस काम का अभ्यास करना है, जिसमें आगे बढ़ना मेरा सपना है।
  en: Today I will spend fifteen minutes practising something I dream of doing well.
homeTask:
  hi: कोई एक हुनर चुनो और पंद्रह मिनट उसका अभ्यास करके दिखाओ।
  en: Choose one skill and let someone at home watch you practise it for fifteen minutes.
questions:
  - key: q1
    prompt:
      hi: सलोमी गोल करने के सपने देखती रही, पर हॉकी खेलने नहीं गई। चयन के दिन गेंद उससे क्यों नहीं सँभली?
      en: Salomi dreamed of goals but never went out to play hockey. Why could she not control the ball at the trial?
    options:
      - hi: उसने अभ्यास नहीं किया था
        en: She had not practised
      - hi: उसने सपने कम देखे थे
        en: She had not dreamed enough
      - hi: किसी ने उसके लिए ताली नहीं बजाई
        en: Nobody was cheering for her
      - hi: वह रोज़ खेल-खेलकर थक गई थी
        en: She was tired from training
    correctIndex: 0
    explanation:
      hi: चाह तो बहुत थी, पर अभ्यास के बिना गेंद उसके काबू में नहीं रही।
      en: She wanted it badly, but without practice she could not control the ball.
  - key: q2
    prompt:
      hi: “उद्यमेन हि सिध्यन्ति कार्याणि” के अनुसार काम किससे पूरे होते हैं?
      en: By “udyamena hi sidhyanti kāryāṇi”, what gets work done?
    options:
      - hi: किस्मत से
        en: Good luck
      - hi: इच्छा से
        en: Wishing
      - hi: पैसे से
        en: Money
      - hi: मेहनत से
        en: Effort
    correctIndex: 3
    explanation:
      hi: उद्यम यानी मेहनत। केवल मनोरथ, यानी इच्छा, से काम नहीं होता।
      en: Udyama is effort. Wishes alone finish nothing.
  - key: q3
    prompt:
      hi: “सोए शेर के मुँह में हिरन खुद नहीं आते।” इसका क्या मतलब है?
      en: “Deer do not walk into a sleeping lion’s mouth.” What does this mean?
    options:
      - hi: बलवान से दूर रहना चाहिए
        en: Keep away from the strong
      - hi: बलवान को भी जुटना पड़ता है
        en: Even the strong must work
      - hi: सोते हुए को जगाना नहीं चाहिए
        en: Never wake one who sleeps
      - hi: धीरज से सब मिल जाता है
        en: All comes to those who wait
    correctIndex: 1
    explanation:
      hi: शेर ताकतवर है, फिर भी भोजन के लिए उसे उठना पड़ता है।
      en: For all its strength, a lion still has to get up and find its food.
  - key: q4
    prompt:
      hi: रिया मंच पर तबला बजाना चाहती है। सबसे ज़्यादा मदद किससे मिलेगी?
      en: Riya wants to play the tabla on stage. What will help most?
    options:
      - hi: महँगा तबला खरीद लाना
        en: Buying a costlier tabla
      - hi: रोज़ तबले के वीडियो देखना
        en: Watching tabla videos daily
      - hi: रोज़ थोड़ा रियाज़ करना
        en: Practising a little daily
      - hi: तालियों की कल्पना करना
        en: Imagining the applause
    correctIndex: 2
    explanation:
      hi: हाथ तभी सधते हैं, जब हम खुद बार-बार बजाते हैं।
      en: Hands learn only by playing, again and again.
