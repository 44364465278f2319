topicId: 3
order: 3
title:
  hi: जन्म का साल
  en: Year of birth
pictureDescription:
  hi: हॉकी के मैदान पर अनिमा अपने कोच को सही जन्मतिथि वाला फ़ॉर्म दे रही है।
  en: On the hockey field, Anima hands her coach the form with her true date of birth.
story:
  hi: |-
    अनिमा की पहली हॉकी स्टिक एक्का सर ने अपने पैसों से ख़रीदी थी। समय पर आना, हारकर भी हाथ मिलाना, गेंद पैर से लगे तो ख़ुद बता देना, सब उन्हीं से सीखा था। इसलिए जब उन्होंने फ़ॉर्म बढ़ाया, तो उसे लगा कि उसने गलत सुना है।

    “जन्म का साल एक आगे लिख दे। तू बस तीन महीने बड़ी है। राउरकेला में चयनकर्ता आ रहे हैं, छात्रावास मिल जाएगा। सब करते हैं।”

    रात को उसने बुआ को बताया, जिन्होंने उसे पाला था। बुआ चावल बीनती रहीं। “आदमी भले हैं, तेरा भला ही चाहते हैं। पर तू खेलेगी, तो सही उम्र वाली कोई लड़की बाहर बैठेगी।”

    “मना किया, तो सर को लगेगा कि मैं एहसान भूल गई।”

    “लग सकता है,” बुआ ने कहा।

    सुबह अनिमा ने फ़ॉर्म लौटाया। उस पर असली तारीख़ थी। “सर, आपने ही सिखाया है कि अंपायर न देखे, तब भी अपना फ़ाउल बताओ। मैं बड़े वर्ग में कोशिश करूँगी।” सर का चेहरा सख़्त हो गया। “वहाँ तुझे कोई नहीं पूछेगा।”

    वे सही थे। उस साल उसका चयन नहीं हुआ। सर अब उससे बस काम की बात करते हैं। अनिमा आज भी साढ़े पाँच बजे सबसे पहले मैदान पहुँचती है, उन्हें जोहार कहती है और अभ्यास की गेंदें निकालती है।
  en: |-
    Ekka Sir had bought Anima’s first hockey stick with his own money. Be on time, shake hands when you lose, own up when the ball hits your foot: she had learnt it all from him. So when he held out the form, she thought she had misheard.

    “Make your birth year one later. You’re only three months over. The selectors are coming to Rourkela, and it means a hostel place. Everyone does it.”

    That night she told the aunt who had raised her. “He’s a good man, and he wants the best for you,” her aunt said. “But if you play, some girl of the right age sits out.”

    “If I refuse, he’ll think I’m ungrateful.”

    “He may.”

    In the morning Anima returned the form with the true date on it. “Sir, you taught me to call my own foul even when the umpire misses it. I’ll try for the senior group.” His face hardened. “Nobody will look at you there.”

    He was right. She was not selected that year, and now he speaks to her only about drills. Anima still reaches the ground first, at half past five. She greets him, and carries out the practice balls.
verse:
  devanagari: |-
    यान्यनवद्यानि कर्माणि तानि सेवितव्यानि नो इतराणि ।
    यान्यस्माकं सुचरितानि तानि त्वयोपास्यानि नो इतराणि ॥
  translit: |-
    yānyanavadyāni karmāṇi tāni sevitavyāni no itarāṇi
    yānyasmākaṃ sucaritāni tāni tvayopāsyāni no itarāṇi
  wordMeanings:
    - word: यानि
      hi: जो
      en: whichever
    - word: अनवद्यानि
      hi: दोषरहित
      en: blameless
    - word: कर्माणि
      hi: कर्म
      en: actions
    - word: तानि
      hi: वे
      en: those
    - word: सेवितव्यानि
      hi: करने चाहिए
      en: should be practised
    - word: नो
      hi: नहीं
      en: and not
    - word: इतराणि
      hi: दूसरे
      en: others
    - word: यानि
      hi: जो
      en: whichever
    - word: अस्माकम्
      hi: हमारे
      en: our
    - word: सुचरितानि
      hi: अच्छे आचरण
      en: good deeds
    - word: तानि
      hi: वे
      en: those
    - word: त्वया
      hi: तुम्हारे द्वारा
      en: by you
    - word: उपास्यानि
      hi: अपनाए जाने चाहिए
      en: should be followed
    - word: नो
      hi: नहीं
      en: and not
    - word: इतराणि
      hi: दूसरे
      en: others
  meaning:
    hi: 'आचार्य विदा होते शिष्य से कहते हैं: जो कर्म दोषरहित हैं, वही करना, दूसरे नहीं। हमारे भी जो आचरण अच्छे हैं, उन्हीं को अपनाना, बाकी को नहीं।'
    en: 'The teacher tells the departing student: Do only those deeds that are blameless, and no others. Even in our own conduct, follow only what is good, and nothing else.'
  source:
    hi: तैत्तिरीय उपनिषद् 1.11.2–3
    en: Taittiriya Upanishad 1.11.2–3
  edition: Advaita Sharada text; valli.anuvaka.section (the last two words open section 3)
  context:
    hi: तैत्तिरीय उपनिषद् की शीक्षावल्ली में आचार्य वेद पढ़ा चुकने के बाद शिष्य को विदाई का उपदेश देते हैं। ये वाक्य माता, पिता, आचार्य और अतिथि को देवतुल्य मानने की सीख के ठीक बाद आते हैं। यानी आदर सिखाने वाले गुरु ही अपने आचरण को परखने को भी कहते हैं।
    en: In the Shikshavalli of the Taittiriya Upanishad, a teacher gives parting advice to a student who has finished studying the Veda. These lines come directly after the call to honour mother, father, teacher and guest as gods. The teacher who asks for reverence also asks to have his own conduct judged.
reflection:
  hi: जिन्हें तुम सबसे ज़्यादा मानते हो, उनकी कौन-सी बात अपनाना चाहते हो और कौन-सी नहीं? क्या यह उनसे आदर के साथ कह सकते हो?
  en: In the person you admire most, what do you want to copy, and what not? Could you tell them so with respect?
practice:
  hi: आज मुझे अपने किसी गुरु की एक अच्छी आदत चुनकर उस पर चलना है।
  en: Today I will choose one good habit of a teacher of mine and follow it.
homeTask:
  hi: घर के किसी बड़े से पूछो कि उन्होंने अपने गुरु से क्या अपनाया और क्या छोड़ दिया।
  en: Ask an elder at home what they kept from a teacher’s example and what they chose to leave.
questions:
  - key: q1
    prompt:
      hi: कोच के कहने पर भी अनिमा उम्र कम नहीं लिखती, पर उनका सिखाया अनुशासन निभाती है। यह क्या दिखाता है?
      en: Anima refuses her coach’s request to falsify her age but keeps the discipline he taught. What does this show?
    options:
      - hi: आदर और विवेक साथ चल सकते हैं
        en: Respect can go with judgement
      - hi: एक भूल से सारी सीख बेकार हो जाती है
        en: One fault cancels all his teaching
      - hi: खेल में गुरु की ज़रूरत नहीं होती
        en: A player has no need of a coach
      - hi: एहसान मानना एक कमज़ोरी है
        en: Gratitude is a kind of weakness
    correctIndex: 0
    explanation:
      hi: वह गलत निर्देश ठुकराती है, गुरु को नहीं। उनकी अच्छी सीख उसके पास रहती है।
      en: She rejects the wrong instruction, not the teacher. What was good in his teaching stays with her.
  - key: q2
    prompt:
      hi: तैत्तिरीय उपनिषद् के आचार्य अपने आचरण के बारे में शिष्य से क्या कहते हैं?
      en: What does the teacher in the Taittiriya Upanishad say about his own conduct?
    options:
      - hi: उसे बिना प्रश्न किए पूरा अपनाना
        en: Follow all of it without question
      - hi: उसमें जो अच्छा है, केवल वही अपनाना
        en: Follow only the part of it that is good
      - hi: उसकी चर्चा किसी से मत करना
        en: Never discuss it with anyone
      - hi: विदा होते ही उसे भूल जाना
        en: Forget it once you have left
    correctIndex: 1
    explanation:
      hi: “यान्यस्माकं सुचरितानि”। आचार्य मानते हैं कि उनका हर काम अनुकरण के योग्य हो, यह ज़रूरी नहीं।
      en: '“Yāny asmākaṃ sucaritāni”: the teacher admits that not everything he does may deserve copying.'
  - key: q3
    prompt:
      hi: “अनवद्यानि कर्माणि” कैसे कर्म हैं?
      en: What kind of deeds are “anavadyāni karmāṇi”?
    options:
      - hi: जिन्हें सब करते हों
        en: Deeds that everyone does
      - hi: जिनसे जल्दी लाभ मिले
        en: Deeds that bring quick gain
      - hi: जिनमें कोई दोष न हो
        en: Deeds that are blameless
      - hi: जो परंपरा से चले आए हों
        en: Deeds fixed by custom
    correctIndex: 2
    explanation:
      hi: अवद्य का अर्थ है निंदनीय। अनवद्य वह है जिसमें दोष न हो, चाहे उसे कोई और करे या न करे।
      en: Avadya means blameworthy, so anavadya is free of blame, whether or not others do it.
  - key: q4
    prompt:
      hi: तुम्हारे प्रिय शिक्षक प्रयोग के आँकड़े गढ़ लेने को कहते हैं। आदर और ईमानदारी, दोनों किसमें हैं?
      en: A teacher you admire suggests inventing your lab readings. Which response is both respectful and honest?
    options:
      - hi: बात मान लेना, क्योंकि ज़िम्मेदारी उनकी है
        en: Agreeing, since the responsibility is theirs
      - hi: कक्षा के ग्रुप में उनका मज़ाक उड़ाना
        en: Mocking them in the class group
      - hi: अपने गढ़ने के बजाय दोस्त के आँकड़े उतार लेना
        en: Copying a friend’s readings instead
      - hi: विनम्रता से प्रयोग दोहराने की अनुमति माँगना
        en: Politely asking to redo the experiment
    correctIndex: 3
    explanation:
      hi: गलत काम से मना करने के लिए अपमान ज़रूरी नहीं। सही विकल्प सामने रखा जा सकता है।
      en: Refusing a wrong does not require an insult. You can offer an honest alternative.
