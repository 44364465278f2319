topicId: 8
order: 2
title:
  hi: समुद्र से पहाड़ तक
  en: From the sea to the snow
pictureDescription:
  hi: रेलगाड़ी में एक सिख दादाजी मुत्तु को पिन्नी दे रहे हैं और खिड़की से बर्फ़ीले पहाड़ दिख रहे हैं।
  en: On the train, a Sikh grandfather offers Muthu sweets, with snowy mountains in the window.
story:
  hi: |-
    अप्पा की बदली जम्मू हो गई थी। कन्याकुमारी से रेल चली, तो मुत्तु ने पीछे छूटते समुद्र को देखा। “वहाँ सब पराए होंगे। मैं किसी से बात नहीं करूँगा।”

    विजयवाड़ा में एक अम्मा ने तेलुगु में कुछ कहा और इमली वाला भात बढ़ाया। नागपुर में एक लड़के ने मराठी में कुछ कहा और आधा संतरा दिया। हर बार अप्पा के हाँ कहने पर मुत्तु ने चुपचाप खा लिया, और दोनों की बात कॉपी में लिख ली।

    पंजाब में एक दादाजी ने पिन्नी बढ़ाई। अब मुत्तु से रहा नहीं गया। उसने कॉपी पढ़कर सुनाई। “सब मुझसे क्या कह रहे हैं?” अप्पा हँसे, “वही, जो घर पर दादी कहती हैं। ले बेटा, खा ले।”

    दूर बर्फ़ीले पहाड़ चमके। मुत्तु ने अपना मुरुक्कु का डिब्बा खोला और दादाजी से तमिल में वही बात कही। वे तुरंत समझ गए।
  en: |-
    Appa had been posted to Jammu. As the train left Kanyakumari, Muthu watched the sea slip away. “They’ll all be strangers. I won’t talk to anyone.”

    At Vijayawada, a woman said something in Telugu and offered tamarind rice. At Nagpur, a boy said something in Marathi and shared his orange. Each time, Muthu waited for Appa’s nod, ate silently, and wrote their words in his notebook.

    In Punjab, an old man held out sweet pinnis. Muthu had to know. He read out his notes. “What do they all keep saying?” Appa laughed. “What your grandmother says at home. Here, child, eat.”

    Far away, snowy mountains gleamed. Muthu opened his tin of murukku and said the same thing in Tamil. The old man understood at once.
verse:
  devanagari: |-
    उत्तरं यत्समुद्रस्य हिमाद्रेश्चैव दक्षिणम् ।
    वर्षं तद्भारतं नाम भारती यत्र सन्ततिः ॥
  translit: |-
    uttaraṃ yatsamudrasya himādreścaiva dakṣiṇam
    varṣaṃ tadbhārataṃ nāma bhāratī yatra santatiḥ
  wordMeanings:
    - word: उत्तरम्
      hi: उत्तर में
      en: north
    - word: यत्
      hi: जो
      en: which
    - word: समुद्रस्य
      hi: समुद्र के
      en: of the ocean
    - word: हिमाद्रेः
      hi: हिमालय के
      en: of the Himalaya
    - word: च
      hi: और
      en: and
    - word: एव
      hi: ही
      en: indeed
    - word: दक्षिणम्
      hi: दक्षिण में
      en: south
    - word: वर्षम्
      hi: देश, भूभाग
      en: land
    - word: तत्
      hi: वह
      en: that
    - word: भारतम्
      hi: भारत
      en: Bharat
    - word: नाम
      hi: नाम से
      en: by name
    - word: भारती
      hi: भारती (भरत की)
      en: Bharati (of Bharata)
    - word: यत्र
      hi: जहाँ
      en: where
    - word: सन्ततिः
      hi: सन्तान
      en: the children, the people
  meaning:
    hi: जो देश समुद्र के उत्तर में और हिमालय के दक्षिण में है, उसका नाम भारत है। यहाँ की सन्तान भारती कहलाती है।
    en: The land that lies north of the ocean and south of the Himalaya is named Bharat, and its children are called Bharati.
  source:
    hi: विष्णुपुराण 2.3.1
    en: Vishnu Purana 2.3.1
  edition: Venkateshwara Press edition (1910); the critical edition has the same number
practice:
  hi: आज मुझे भारत की किसी दूसरी भाषा में नमस्ते कहना सीखना है।
  en: Today I will learn a greeting in another Indian language.
homeTask:
  hi: भारत के नक्शे में हिमालय, समुद्र और अपना राज्य ढूँढकर दिखाओ।
  en: Point out the Himalaya, the ocean and your own state on a map of India.
questions:
  - key: q1
    prompt:
      hi: रेल में कई राज्यों के लोग अपनी-अपनी भाषा में मुत्तु से कहते हैं, “ले बेटा, खा ले।” इससे क्या पता चलता है?
      en: On a train, people from many states offer Muthu food, each in a different language. What does this show?
    options:
      - hi: अपनापन हर जगह एक-सा है
        en: Warmth is the same everywhere
      - hi: हर राज्य का खाना एक-सा है
        en: Every state eats the same food
      - hi: पूरे देश की एक ही भाषा है
        en: The country has just one language
      - hi: भाषा अलग हो, तो मेल नहीं होता
        en: Friends must share a language
    correctIndex: 0
    explanation:
      hi: भाषाएँ अलग थीं, पर अपनापन एक जैसा था।
      en: The languages differed, but the warmth was the same.
  - key: q2
    prompt:
      hi: विष्णु पुराण के अनुसार भारत कहाँ है?
      en: Where does the Vishnu Purana say Bharat lies?
    options:
      - hi: गंगा और यमुना के बीच
        en: Between the Ganga and the Yamuna
      - hi: समुद्र और हिमालय के बीच
        en: Between the ocean and the Himalaya
      - hi: हिमालय के उत्तर की ओर
        en: To the north of the Himalaya
      - hi: समुद्र के दक्षिण की ओर
        en: To the south of the ocean
    correctIndex: 1
    explanation:
      hi: भारत समुद्र के उत्तर में और हिमालय के दक्षिण में है।
      en: It lies north of the ocean and south of the Himalaya.
  - key: q3
    prompt:
      hi: “भारती यत्र सन्ततिः” में “भारती” किन्हें कहा गया है?
      en: In “bhāratī yatra santatiḥ”, who are called Bharati?
    options:
      - hi: केवल पहाड़ के लोगों को
        en: Only the mountain people
      - hi: केवल संस्कृत बोलने वालों को
        en: Only those who speak Sanskrit
      - hi: केवल यहाँ के राजाओं को
        en: Only the kings of this land
      - hi: इस देश की सब संतानों को
        en: All the children of this land
    correctIndex: 3
    explanation:
      hi: सन्तति यानी संतान। समुद्र से हिमालय तक सब इसमें आते हैं।
      en: Santati means children. It takes in everyone from the sea to the mountains.
  - key: q4
    prompt:
      hi: दूसरे राज्य से आए साथी के डिब्बे में अनजाना खाना है। क्या कहना अच्छा है?
      en: A classmate from another state has a lunch you have never seen. What is good to say?
    options:
      - hi: यह कितना अजीब दिखता है
        en: That looks really strange
      - hi: यहाँ तो हमारा खाना लाया करो
        en: You should bring our food here
      - hi: इसे क्या कहते हैं? बताओ न
        en: What is it called? Do tell me
      - hi: इसे कहीं और बैठकर खाओ
        en: Go and eat it somewhere else
    correctIndex: 2
    explanation:
      hi: रुचि लेने से उसे अपनापन मिलता है और हम देश को और जानते हैं।
      en: Your interest makes him feel at home, and you learn more of your country.
