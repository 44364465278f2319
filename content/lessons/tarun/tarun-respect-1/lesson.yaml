topicId: 3
order: 1
title:
  hi: एक बार और
  en: One more time
pictureDescription:
  hi: हरलीन अपने पापा के पास बैठकर उन्हें फ़ोन से बिल भरना सिखा रही है।
  en: Harleen sits with her father and teaches him to pay a bill by phone.
story:
  hi: |-
    “तीसरी बार बता रही हूँ, पापा! इतना भी नहीं आता?” हरलीन ने फ़ोन छीना, बिजली का बिल भरा और लौटा दिया। पापा ने चश्मा उतारकर जेब में रख लिया। “ठीक है, पुत्तर। तू पढ़।”

    अगले महीने उन्होंने नहीं पूछा। हरलीन ने चैन की साँस ली। फिर माँ से पता चला कि वे आधे दिन दुकान बंद रखकर अमृतसर के बिजली दफ़्तर की कतार में खड़े रहे थे।

    उसी हफ़्ते विदाई समारोह के लिए बचपन की तस्वीरें ढूँढ़ते हुए उसे एक वीडियो मिला। पाँच साल की हरलीन जूते के फीते से जूझ रही थी। काली दाढ़ी वाले पापा फ़र्श पर बैठे थे। गाँठ खुल जाती, तो कहते, “कोई बात नहीं, एक बार और।” उसने गिना। ग्यारह बार। पीछे से माँ कह रही थीं कि दुकान को देर हो रही है।

    रविवार को सहेलियों के साथ फ़िल्म देखने जाना था, परीक्षा से पहले की आख़िरी छुट्टी। पर पापा भी सिर्फ़ रविवार को खाली होते थे। उसने अपना टिकट किसी और को दे दिया।

    “रहने दे,” पापा बोले। “मेरे दिमाग़ में नहीं घुसता।” यह वाक्य उन्हें उसी ने सिखाया था। “उस दिन गलती मेरी थी,” उसने कहा और बैठी रही। आख़िर चश्मा जेब से निकला। उन्होंने गलत बटन दबाया और सहमकर उसे देखा।

    हरलीन ने हाथ गोद में ही रखे। “कोई बात नहीं। एक बार और।”
  en: |-
    “That’s the third time, Papa! How can you not get this?” Harleen snatched the phone, paid the electricity bill and handed it back. Her father put his glasses in his pocket. “All right, child. Go and study.”

    Next month he did not ask. She was relieved, until she learnt that he had shut his shop for half a day to queue at the Amritsar electricity office.

    That week, hunting for childhood pictures, she found a video. Five-year-old Harleen was fighting with a shoelace. Papa, his beard still black, sat on the floor. Whenever the knot slipped he said, “Never mind. One more time.” She counted eleven times. Somewhere behind them, her mother was saying that he was late for work.

    On Sunday her friends were going to a film, their last outing before the exams. But Sunday was Papa’s only free day. She gave her ticket away.

    “Leave it,” he said. “It won’t go into my head.” She knew who had taught him that. “I was wrong that day,” she said, and stayed where she was. At last the glasses came out. He pressed the wrong button and glanced at her nervously.

    Harleen kept her hands in her lap. “Never mind. One more time.”
verse:
  devanagari: |-
    यन्मातापितरौ वृत्तं तनये कुरुतः सदा ।
    न सुप्रतिकरं तत्तु मात्रा पित्रा च यत्कृतम् ॥
    यथाशक्ति प्रदानेन स्नापनाच्छादनेन च ।
    नित्यं च प्रियवादेन तथा संवर्धनेन च ॥
  translit: |-
    yanmātāpitarau vṛttaṃ tanaye kurutaḥ sadā
    na supratikaraṃ tattu mātrā pitrā ca yatkṛtam
    yathāśakti pradānena snāpanācchādanena ca
    nityaṃ ca priyavādena tathā saṃvardhanena ca
  wordMeanings:
    - word: यत्
      hi: जो
      en: whatever
    - word: मातापितरौ
      hi: माता और पिता
      en: mother and father
    - word: वृत्तम्
      hi: व्यवहार, देखभाल
      en: conduct, care
    - word: तनये
      hi: पुत्र के प्रति, संतान के प्रति
      en: towards a son, a child
    - word: कुरुतः
      hi: दोनों करते हैं
      en: both show
    - word: सदा
      hi: सदा
      en: always
    - word: न
      hi: नहीं
      en: not
    - word: सुप्रतिकरम्
      hi: आसानी से चुकाने योग्य
      en: easy to repay
    - word: तत्
      hi: वह
      en: that
    - word: तु
      hi: तो
      en: indeed
    - word: मात्रा
      hi: माता के द्वारा
      en: by the mother
    - word: पित्रा
      hi: पिता के द्वारा
      en: by the father
    - word: च
      hi: और
      en: and
    - word: यत्
      hi: जो
      en: which
    - word: कृतम्
      hi: किया गया है
      en: has been done
    - word: यथाशक्ति
      hi: सामर्थ्य के अनुसार
      en: as far as they are able
    - word: प्रदानेन
      hi: देने से
      en: by giving
    - word: स्नापन-आच्छादनेन
      hi: नहलाने और कपड़े पहनाने से
      en: by bathing and clothing
    - word: च
      hi: और
      en: and
    - word: नित्यम्
      hi: हर दिन
      en: every day
    - word: च
      hi: और
      en: and
    - word: प्रियवादेन
      hi: प्यार से बोलने से
      en: by speaking lovingly
    - word: तथा
      hi: उसी प्रकार
      en: likewise
    - word: संवर्धनेन
      hi: पाल-पोसकर बड़ा करने से
      en: by bringing up
    - word: च
      hi: और
      en: and
  meaning:
    hi: 'राम कहते हैं: माता-पिता संतान के लिए सदा जो करते हैं, उसका बदला चुकाना आसान नहीं। वे सामर्थ्य भर देते हैं, नहलाते और कपड़े पहनाते हैं, हर दिन प्यार से बोलते हैं और पाल-पोसकर बड़ा करते हैं।'
    en: 'Rama says: What a mother and father constantly do for their child is not easily repaid. They give all they can, bathe and clothe the child, speak loving words each day and see the child grow to adulthood.'
  source:
    hi: वाल्मीकि रामायण, अयोध्याकाण्ड 103.9–10 (समीक्षित संस्करण)
    en: Valmiki Ramayana, Ayodhya Kanda 103.9–10 (critical edition)
  edition: Baroda critical edition (GRETIL e-text), 2.103.9–10; 2.111.9–10 in the vulgate
  context:
    hi: अयोध्याकाण्ड में भरत राम को लौटाने चित्रकूट आते हैं। गुरु वसिष्ठ भी आचार्य के नाते उनसे लौटने को कहते हैं। राम उत्तर में माता-पिता के उपकार गिनाते हैं और कहते हैं कि पिता की दी हुई आज्ञा वे झूठी नहीं होने देंगे।
    en: In the Ayodhya Kanda, Bharata comes to Chitrakuta to bring Rama home. Vasishtha, speaking as Rama’s teacher, also urges him to return. Rama replies by recalling what parents do for a child, and says that he will not let his father’s command prove false.
reflection:
  hi: तुम्हें पालने वालों से तुम किस लहजे में बोलते हो? क्या किसी दोस्त से उसी लहजे में बोल सकते हो?
  en: What tone do you use with the people who raised you? Could you use the same tone with a friend?
practice:
  hi: आज मुझे घर के किसी बड़े का दोहराया हुआ सवाल भी उतने ही धीरज से सुनना है जितना पहली बार।
  en: Today I will listen to an elder’s repeated question as patiently as if it were the first time.
homeTask:
  hi: घर के किसी बड़े को उनकी पसंद का एक काम सिखाओ, और उन्हें वह अपने हाथ से करने दो।
  en: Teach an elder at home one thing they want to learn, and let them do it with their own hands.
questions:
  - key: q1
    prompt:
      hi: हरलीन के झिड़कने के बाद पिता उससे दोबारा पूछने के बजाय बिल भरने की कतार में लगते हैं। इससे क्या पता चलता है?
      en: After Harleen snaps at him, her father queues to pay a bill rather than ask her again. What does this suggest?
    options:
      - hi: उन्हें अब मदद की ज़रूरत नहीं रही
        en: He no longer needs any help
      - hi: उनके पास खाली समय बहुत है
        en: He has plenty of spare time
      - hi: कतार में काम जल्दी होता है
        en: Queuing is the quicker way
      - hi: झिड़की ने उनके सम्मान को चोट दी
        en: Her tone has wounded his dignity
    correctIndex: 3
    explanation:
      hi: दोबारा अपमानित होने से उन्हें कतार आसान लगी। सवाल बंद होने का मतलब ज़रूरत ख़त्म होना नहीं है।
      en: The queue felt easier than being belittled again. The questions stopped, but the need did not.
  - key: q2
    prompt:
      hi: राम माता-पिता के किए को “न सुप्रतिकरम्” कहते हैं। इसका क्या अर्थ है?
      en: Rama calls what parents do “na supratikaram”. What does that mean?
    options:
      - hi: उसमें कभी कोई भूल नहीं होती
        en: It is never mistaken
      - hi: उसका बदला चुकाना आसान नहीं
        en: It is not easily repaid
      - hi: उसे याद रखना ज़रूरी नहीं
        en: It need not be remembered
      - hi: उसकी नकल करना ठीक नहीं
        en: It should not be copied
    correctIndex: 1
    explanation:
      hi: प्रतिकार का अर्थ यहाँ बदले में कुछ करना है। बरसों की देखभाल का हिसाब आसानी से बराबर नहीं होता।
      en: The word concerns giving in return. Years of care are not an account that is easily settled.
  - key: q3
    prompt:
      hi: माता-पिता के उपकार बताते हुए राम किस तरह के काम गिनाते हैं?
      en: When Rama describes what parents do for a child, what kind of acts does he list?
    options:
      - hi: धन, भूमि और राज्य सौंप जाना
        en: Leaving wealth, land and a throne
      - hi: व्रत, यज्ञ और तीर्थयात्रा करना
        en: Fasts, rites and pilgrimages
      - hi: नहलाना, पहनाना, प्यार से बोलना
        en: Bathing, clothing, loving words
      - hi: शस्त्र, शास्त्र और राजनीति सिखाना
        en: Teaching arms, law and statecraft
    correctIndex: 2
    explanation:
      hi: राजकुमार होकर भी राम रोज़ की साधारण देखभाल गिनाते हैं, जो हर घर में होती है।
      en: Though a prince, Rama lists the ordinary daily care found in any home.
  - key: q4
    prompt:
      hi: दादी वीडियो कॉल करना सीखना चाहती हैं, पर बार-बार भूल जाती हैं। सबसे आदर भरी मदद क्या है?
      en: Your grandmother wants to learn video calling but keeps forgetting the steps. Which help respects her most?
    options:
      - hi: पास बैठकर उन्हें ख़ुद करने देना
        en: Sitting by while she practises
      - hi: हर बार ख़ुद कॉल लगाकर दे देना
        en: Placing every call for her yourself
      - hi: कहना कि साधारण कॉल ही काफ़ी है
        en: Saying ordinary calls are enough
      - hi: एक वीडियो भेजकर बात ख़त्म करना
        en: Sending a tutorial and leaving it
    correctIndex: 0
    explanation:
      hi: वे सीखना चाहती हैं। धीरज से अभ्यास कराना उनकी इच्छा और क्षमता, दोनों का मान रखता है।
      en: She wants to learn. Patient practice honours both her wish and her ability.
