topicId: 3
order: 3
title:
  hi: रेत पर पहला अक्षर
  en: A letter in the sand
pictureDescription:
  hi: आँगनवाड़ी के बाहर सुकमती अपनी पहली शिक्षिका को अपनी ट्रॉफ़ी दे रही है।
  en: Outside the anganwadi, Sukmati holds out her trophy to her first teacher.
story:
  hi: |-
    बस्तर ज़िले की निबंध प्रतियोगिता जीतने पर सुकमती से मंच पर पूछा गया, “तुम्हें लिखना किसने सिखाया?” उसने प्रधानाचार्य का नाम लिया, फिर हिंदी के सर का। एक नाम और याद आया, पर शहर के बच्चों के सामने आँगनवाड़ी कहते हुए वह झिझक गई।

    लौटती बस में वही नाम चुभता रहा। चार साल की सुकमती सिर्फ़ गोंडी बोलती थी और स्लेट देखकर रोती थी। फूलो दीदी उसे महुए के नीचे ले गई थीं और उसकी उँगली पकड़कर रेत पर एक अक्षर बनाया था। ग्यारह दिन तक, वही एक अक्षर।

    सहेलियाँ चौक पर जलेबी और फ़ोटो के लिए इंतज़ार कर रही थीं। सुकमती एक पड़ाव पहले उतर गई।

    दीदी आँगन बुहार रही थीं। सुकमती ने ट्रॉफ़ी आगे कर दी। “यह आपकी है। मंच पर मैंने आपका नाम नहीं लिया, दीदी। लेना चाहिए था।”

    “मैंने तो बस दो-चार अक्षर सिखाए थे।”

    “बाकी सब उन्हीं के पीछे आए।”

    दीदी ने ट्रॉफ़ी आँचल से पोंछी और लौटा दी। “इसका मैं क्या करूँगी? निबंध सुना।” सुकमती ने पूरे चार पन्ने पढ़े। फिर दीदी ने कोने में बैठे एक रुआँसे बच्चे की ओर इशारा किया। “इसका आज छठा दिन है।”

    सुकमती ने बैठकर हथेली से रेत बराबर की।
  en: |-
    When Sukmati won the Bastar district essay prize, they asked her on stage, “Who taught you to write?” She named her principal and her Hindi teacher. Another name came to mind, but in front of the town students she felt shy of mentioning a village anganwadi.

    That name nagged her on the bus. At four, she had spoken only Gondi and cried at the sight of a slate. Phoolo Didi had taken her outside, held her finger and traced a letter in the sand. The same letter, for eleven days.

    Her friends were waiting in the square with sweets and a camera. Sukmati got off one stop early.

    Didi was sweeping the yard. Sukmati held out the trophy. “It’s yours. I didn’t say your name on stage, and I should have.”

    “I only taught you a few letters.”

    “All the others came after them.”

    Didi polished the trophy with her sari and handed it back. “What would I do with this? Read me the essay.” She listened to all four pages, then nodded towards a tearful little boy. “It’s his sixth day.”

    Sukmati knelt and smoothed the sand.
verse:
  devanagari: |-
    एकमप्यक्षरं यस्तु गुरुः शिष्यं प्रबोधयेत् ।
    पृथिव्यां नास्ति तद् द्रव्यं यद् दत्त्वा सोऽनृणी भवेत् ॥
  translit: |-
    ekamapyakṣaraṃ yastu guruḥ śiṣyaṃ prabodhayet
    pṛthivyāṃ nāsti tad dravyaṃ yad dattvā so'nṛṇī bhavet
  wordMeanings:
    - word: एकम्
      hi: एक
      en: one
    - word: अपि
      hi: भी
      en: even
    - word: अक्षरम्
      hi: अक्षर
      en: letter, syllable
    - word: यः
      hi: जो
      en: who
    - word: तु
      hi: तो
      en: indeed
    - word: गुरुः
      hi: गुरु
      en: a teacher
    - word: शिष्यम्
      hi: शिष्य को
      en: a student
    - word: प्रबोधयेत्
      hi: सिखा दे
      en: may teach
    - word: पृथिव्याम्
      hi: धरती पर
      en: on earth
    - word: न
      hi: नहीं
      en: not
    - word: अस्ति
      hi: है
      en: there is
    - word: तत्
      hi: वह
      en: that
    - word: द्रव्यम्
      hi: धन, वस्तु
      en: wealth
    - word: यत्
      hi: जिसे
      en: which
    - word: दत्त्वा
      hi: देकर
      en: by giving
    - word: सः
      hi: वह (शिष्य)
      en: that student
    - word: अनृणी
      hi: ऋण से मुक्त
      en: free of debt
    - word: भवेत्
      hi: हो सके
      en: could become
  meaning:
    hi: गुरु शिष्य को एक अक्षर भी सिखा दे, तो धरती पर ऐसा कोई धन नहीं जिसे देकर शिष्य उस ऋण से मुक्त हो सके।
    en: If a teacher helps a student understand even a single letter, there is no wealth on earth that could repay the debt.
  source:
    hi: चाणक्यनीति 15.2
    en: Chanakya Niti 15.2
  edition: Chanakya-niti-darpana in 17 chapters (E-bharati Sampat 4111); adhyaya.verse
  variantNote: The e-text drops the final virama twice (प्रबोधयेत, भवेत). The grammatical forms प्रबोधयेत् and भवेत् are printed, as in Mahasubhashitasangraha 7519.
reflection:
  hi: जो काम आज तुम्हें आसान लगता है, उसका पहला कदम किसने सिखाया था? क्या उन्हें पता है कि तुम्हें याद है?
  en: Who taught you the first step of something you now find easy? Do they know that you remember?
practice:
  hi: आज मुझे अपने किसी पुराने शिक्षक को बताना है कि उनका सिखाया क्या आज भी मेरे काम आता है।
  en: Today I will tell an early teacher one thing from them that I still use.
homeTask:
  hi: किसी पुराने शिक्षक के नाम धन्यवाद की चार पंक्तियाँ लिखो और घर में पढ़कर सुनाओ।
  en: Write four lines of thanks to an early teacher and read them aloud at home.
questions:
  - key: q1
    prompt:
      hi: निबंध का इनाम जीतकर सुकमती सबसे पहले उन शिक्षिका का आभार मानती है जिन्होंने उसे बस शुरू के अक्षर सिखाए थे। क्यों?
      en: After winning an essay prize, Sukmati first thanks the teacher who taught her only her first letters. Why?
    options:
      - hi: निबंध उन्हीं ने लिखकर दिया था
        en: That teacher wrote the essay for her
      - hi: सारी पढ़ाई वहीं से शुरू हुई थी
        en: All her learning began there
      - hi: बाद के शिक्षकों ने कुछ नहीं सिखाया
        en: Later teachers taught her nothing
      - hi: उसे उनसे एक और इनाम चाहिए था
        en: She hopes to get another prize
    correctIndex: 1
    explanation:
      hi: सुकमती की सारी पढ़ाई उसी पहले अक्षर से शुरू हुई थी।
      en: All of Sukmati’s learning had grown from that first letter.
  - key: q2
    prompt:
      hi: चाणक्य नीति के अनुसार कम से कम कितना सिखाने पर गुरु का ऋण चुकाना असंभव हो जाता है?
      en: According to Chanakya, how little need a teacher teach for the debt to be beyond repaying?
    options:
      - hi: एक अक्षर
        en: A single letter
      - hi: एक पूरा ग्रंथ
        en: One whole book
      - hi: एक हुनर
        en: One useful trade
      - hi: एक भाषा
        en: One language
    correctIndex: 0
    explanation:
      hi: “एकमप्यक्षरम्” का अर्थ है, एक अक्षर भी।
      en: “Ekamapyakṣaram” means even one letter.
  - key: q3
    prompt:
      hi: “यद् दत्त्वा सोऽनृणी भवेत्” में “अनृणी” कौन है?
      en: In “yad dattvā so'nṛṇī bhavet”, who is “anṛṇī”?
    options:
      - hi: जिसके पास धन न हो
        en: Someone without money
      - hi: जिसका कोई गुरु न हो
        en: Someone with no teacher
      - hi: जिस पर कोई ऋण न हो
        en: Someone free of debt
      - hi: जो पढ़ना न जानता हो
        en: Someone unable to read
    correctIndex: 2
    explanation:
      hi: ऋण यानी कर्ज़। कोई भी धन देकर शिष्य गुरु के ऋण से मुक्त नहीं होता।
      en: Ṛṇa is debt. No wealth can free a student from the debt to a teacher.
  - key: q4
    prompt:
      hi: साइकिल दौड़ जीतने पर पूछा गया कि किसने सिखाया। शुरुआत चौकीदार काका ने कराई थी, फिर कोच ने। किसका नाम लेना ठीक है?
      en: You win a cycle race. The watchman first taught you to ride, then a coach trained you. Whom do you credit?
    options:
      - hi: केवल कोच का, वे प्रशिक्षित हैं
        en: Only the coach, who is qualified
      - hi: केवल अपना, मेहनत अपनी थी
        en: Only yourself, as you did the work
      - hi: केवल स्कूल का, वही अच्छा लगेगा
        en: Only the school, as it sounds best
      - hi: काका और कोच, दोनों का
        en: Both the watchman and the coach
    correctIndex: 3
    explanation:
      hi: गुरु पद से नहीं, सिखाने से बनता है।
      en: It is teaching that makes someone a teacher, not a job title.
