topicId: 3
order: 2
title:
  hi: तीन पंक्तियों का उपहार
  en: A gift of three lines
pictureDescription:
  hi: कक्षा में कयल अपनी शिक्षिका को हाथ से लिखी चिट्ठी दे रही है।
  en: In the classroom, Kayal gives her teacher a handwritten letter.
story:
  hi: |-
    शिक्षक दिवस पर तंजावुर के स्कूल में मीनाक्षी टीचर की मेज़ फूलों और चमकीले डिब्बों से भर गई। कयल की जेब में बस कॉपी का एक पन्ना था। इस महीने घर में उपहार के पैसे नहीं थे।

    उसने पन्ना और भीतर सरका दिया। पर छुट्टी की घंटी बजी, तो पैर दरवाज़े की ओर नहीं उठे। “टीचर, यह आपके लिए। कुछ खास नहीं है।”

    टीचर ने पढ़ा, “आपने मुझमें पढ़ने का शौक जगाया। जब मैं बीमार थी, आपने किताबें घर भेजकर उसे बचाए रखा। और सबके सामने बोलने का मेरा डर आपने मिटा दिया।”

    उन्होंने चश्मा उतारकर पोंछा और दोबारा पढ़ा। “इसमें कोई गलती है, टीचर?” “एक है,” वे बोलीं। “तुमने कहा कि यह कुछ खास नहीं है।”
  en: |-
    On Teachers’ Day in Thanjavur, Meenakshi Teacher’s desk filled up with flowers and shiny boxes. All Kayal had was a notebook page in her pocket. There was no money for presents that month.

    She pushed it deeper. But when the last bell rang, her feet would not go to the door. “This is for you, Teacher. It’s nothing special.”

    Her teacher read, “You started my love of reading. When I was ill, you kept it alive by sending books home. And you destroyed my fear of speaking in front of everyone.”

    She wiped her glasses and read it again. “Is there a mistake, Teacher?” “Just one,” she said. “You told me it was nothing special.”
verse:
  devanagari: |-
    गुरुर्ब्रह्मा गुरुर्विष्णुर्गुरुर्देवो महेश्वरः ।
    गुरुः साक्षात् परब्रह्म तस्मै श्रीगुरवे नमः ॥
  translit: |-
    gururbrahmā gururviṣṇurgururdevo maheśvaraḥ
    guruḥ sākṣāt parabrahma tasmai śrīgurave namaḥ
  wordMeanings:
    - word: गुरुः
      hi: गुरु
      en: the teacher
    - word: ब्रह्मा
      hi: ब्रह्मा, रचने वाले
      en: Brahma, who creates
    - word: गुरुः
      hi: गुरु
      en: the teacher
    - word: विष्णुः
      hi: विष्णु, पालने वाले
      en: Vishnu, who protects
    - word: गुरुः
      hi: गुरु
      en: the teacher
    - word: देवः
      hi: देव
      en: the god
    - word: महेश्वरः
      hi: महेश्वर, शिव
      en: Maheshvara, Shiva
    - word: गुरुः
      hi: गुरु
      en: the teacher
    - word: साक्षात्
      hi: प्रत्यक्ष, स्वयं
      en: in person
    - word: परब्रह्म
      hi: परब्रह्म, परमात्मा
      en: the Supreme
    - word: तस्मै
      hi: उन
      en: to that
    - word: श्रीगुरवे
      hi: आदरणीय गुरु को
      en: to the honoured teacher
    - word: नमः
      hi: प्रणाम
      en: a respectful bow
  meaning:
    hi: गुरु ब्रह्मा हैं, गुरु विष्णु हैं, गुरु भगवान शिव हैं। गुरु साक्षात् परब्रह्म हैं। ऐसे आदरणीय गुरु को प्रणाम।
    en: The teacher is Brahma, the teacher is Vishnu, the teacher is Lord Shiva. The teacher is the Supreme in person. I bow to that honoured teacher.
  source:
    hi: गुरुगीता 36
    en: Guru Gita 36
  edition: Undivided Guru Gita text in Peter Freund's collection; the verse number differs between recensions
  variantNote: The third pada is printed as schools recite it, गुरुः साक्षात् परब्रह्म, a reading found in the anthology Subhashitani (E-bharati Sampat 4122). The Guru Gita e-text reads गुरुरेव परब्रह्म. The other three padas are identical.
practice:
  hi: आज मुझे अपने किसी शिक्षक को बताना है कि मैंने उनसे क्या सीखा।
  en: Today I will tell a teacher one thing I have learned from them.
homeTask:
  hi: अपने शिक्षक के लिए धन्यवाद की तीन पंक्तियाँ लिखो और घर में सुनाओ।
  en: Write three lines of thanks to a teacher, and read them out at home.
questions:
  - key: q1
    prompt:
      hi: कयल ने सादे पन्ने पर लिखा कि टीचर ने उसकी कितनी मदद की। वह पन्ना टीचर के लिए खास क्यों था?
      en: Kayal wrote on a plain page how her teacher had helped her. Why was it special to the teacher?
    options:
      - hi: उसका कागज़ महँगा था
        en: The paper was expensive
      - hi: उसमें कठिन शब्द थे
        en: It used difficult words
      - hi: उसमें सच्चा आभार था
        en: It held heartfelt thanks
      - hi: वह सबसे पहले मिला था
        en: It was the first gift given
    correctIndex: 2
    explanation:
      hi: कयल ने लिखा था कि टीचर ने उसके लिए क्या-क्या किया।
      en: Kayal had written just what her teacher had done for her.
  - key: q2
    prompt:
      hi: '“गुरुर्ब्रह्मा”: गुरु को रचने वाले ब्रह्मा जैसा क्यों कहा गया है?'
      en: '“Gururbrahmā”: why is a teacher likened to Brahma, the creator?'
    options:
      - hi: वे स्कूल के नियम बनाते हैं
        en: They make the school’s rules
      - hi: वे हममें नया ज्ञान जगाते हैं
        en: They create new learning in us
      - hi: वे उम्र में हमसे बड़े हैं
        en: They are older than we are
      - hi: वे हमारी परीक्षा लेते हैं
        en: They set our examinations
    correctIndex: 1
    explanation:
      hi: गुरु हममें वह समझ रचते हैं, जो पहले नहीं थी।
      en: A teacher creates understanding that was not there before.
  - key: q3
    prompt:
      hi: “श्रीगुरवे नमः” में “नमः” का क्या अर्थ है?
      en: In “śrīgurave namaḥ”, what does “namaḥ” mean?
    options:
      - hi: नाम
        en: A name
      - hi: उपहार
        en: A gift
      - hi: प्रश्न
        en: A question
      - hi: प्रणाम
        en: A bow
    correctIndex: 3
    explanation:
      hi: नमः यानी आदर से झुकना। नमस्ते शब्द इसी से बना है।
      en: Namaḥ is a respectful bow. The word namaste comes from it.
  - key: q4
    prompt:
      hi: तुम्हें तैरना सिखाने वाले पुराने कोच बाज़ार में मिलते हैं। आदर किसमें है?
      en: You meet the coach who once taught you to swim. What shows respect?
    options:
      - hi: नमस्ते करके धन्यवाद कहना
        en: Greeting and thanking him
      - hi: उपहार नहीं है, तो छिप जाना
        en: Hiding, as you have no gift
      - hi: उनके पहचानने तक चुप रहना
        en: Waiting for him to speak first
      - hi: नए कोच को बेहतर बताना
        en: Saying your new coach is better
    correctIndex: 0
    explanation:
      hi: जिसने कुछ भी सिखाया, वह गुरु है। आभार के लिए उपहार ज़रूरी नहीं।
      en: Anyone who has taught us is a teacher, and thanks need no gift.
