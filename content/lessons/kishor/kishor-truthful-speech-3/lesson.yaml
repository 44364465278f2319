topicId: 1
order: 3
title:
  hi: जो रेफ़री ने नहीं देखा
  en: What the referee missed
pictureDescription:
  hi: कबड्डी के मैदान में साक्षी हाथ उठाकर रेफ़री को बता रही है कि वह आउट है।
  en: On the kabaddi court, Sakshi raises her hand to tell the referee that she is out.
story:
  hi: |-
    रोहतक में ज़िले का कबड्डी फ़ाइनल था। आख़िरी मिनट चल रहा था और साक्षी की टीम एक अंक पीछे थी। सामने की रेडर झपटी, उसकी उँगलियाँ साक्षी की आस्तीन को छूकर निकलीं और वह अपने पाले में लौट गई।

    रेफ़री को कुछ नहीं दिखा। उन्होंने रेड ख़ाली बता दी। “चुप रहना,” कप्तान पूनम फुसफुसाई। “अगली रेड हमारी है।” साल भर सुबह पाँच बजे उठकर सबने इसी दिन के लिए पसीना बहाया था।

    उधर रेडर बार-बार कह रही थी, “सर, मैंने छुआ है!” भीड़ में से कोई चिल्लाया, “झूठी!” साक्षी ने उस लड़की का चेहरा देखा। फिर हाथ उठा दिया। “सर, छुआ है। मैं आउट हूँ।”

    टीम एक अंक से हारी। लौटती बस में साक्षी के बगल की सीट ख़ाली रही। वह खिड़की से बाहर देखती रही और रास्ते भर उसी एक अंक को जोड़ती-घटाती रही।

    तीन दिन बाद अभ्यास में झगड़ा हो गया कि पूनम ने रेखा पार की या नहीं। सब एक साथ बोल रही थीं। पूनम, जिसने फ़ाइनल के बाद से उससे बात नहीं की थी, झल्लाकर बोली, “साक्षी से पूछ लो। वह जो कहेगी, वही सही।”
  en: |-
    It was the last minute of the district kabaddi final in Rohtak, and Sakshi’s team was one point behind. The raider lunged, brushed Sakshi’s sleeve with her fingertips and darted home.

    The referee saw nothing. He signalled an empty raid. “Keep quiet,” whispered Poonam, the captain. “The next raid is ours.” All year they had been getting up at five for this match.

    Across the line, the raider was pleading. “Sir, I touched her!” Someone in the crowd shouted, “Liar!” Sakshi looked at the girl’s face. Then she raised her hand. “She did, sir. I’m out.”

    They lost by one point. On the bus home, the seat beside Sakshi stayed empty. She stared out of the window, adding and subtracting that single point the whole way.

    Three days later, a quarrel broke out at practice over whether Poonam had crossed the line. Everyone was shouting at once. Poonam, who had not spoken to her since the final, threw up her hands. “Oh, ask Sakshi. Whatever she says, that’s what happened.”
verse:
  devanagari: |-
    सत्यमेवेश्वरो लोके सत्ये धर्मः सदाश्रितः ।
    सत्यमूलानि सर्वाणि सत्यान्नास्ति परं पदम् ॥
  translit: |-
    satyameveśvaro loke satye dharmaḥ sadāśritaḥ
    satyamūlāni sarvāṇi satyānnāsti paraṃ padam
  wordMeanings:
    - word: सत्यम्
      hi: सत्य
      en: truth
    - word: एव
      hi: ही
      en: alone
    - word: ईश्वरः
      hi: ईश्वर, स्वामी
      en: the lord
    - word: लोके
      hi: संसार में
      en: in the world
    - word: सत्ये
      hi: सत्य पर
      en: on truth
    - word: धर्मः
      hi: धर्म
      en: right conduct
    - word: सदा
      hi: हमेशा
      en: always
    - word: आश्रितः
      hi: टिका हुआ है
      en: rests
    - word: सत्यमूलानि
      hi: जिनकी जड़ सत्य है
      en: rooted in truth
    - word: सर्वाणि
      hi: सभी चीज़ें
      en: all things
    - word: सत्यात्
      hi: सत्य से
      en: than truth
    - word: न
      hi: नहीं
      en: not
    - word: अस्ति
      hi: है
      en: there is
    - word: परम्
      hi: ऊँचा
      en: higher
    - word: पदम्
      hi: पद, स्थान
      en: state, position
  meaning:
    hi: संसार में सत्य ही ईश्वर है और धर्म सदा सत्य पर टिका रहता है। सबकी जड़ सत्य है; सत्य से ऊँचा कोई पद नहीं।
    en: Truth alone is lord in this world, and right conduct always rests on it. Everything has its root in truth; nothing stands higher.
  source:
    hi: वाल्मीकि रामायण, अयोध्याकाण्ड 109.13
    en: Valmiki Ramayana, Ayodhya Kanda 109.13
  edition: Vulgate numbering; 2.101.13 in the Baroda critical edition
  variantNote: The second pada is printed in its popular reading, सत्ये धर्मः सदाश्रितः, which was found only in modern quotations of this verse. The e-text reads सत्यं पद्मा श्रिता सदा and the critical edition सत्यं पद्मा समाश्रिता. The other three padas are identical.
reflection:
  hi: साक्षी के सच की कीमत पूरी टीम ने चुकाई। तुम उस टीम में होते, तो बस में उससे क्या कहते?
  en: The whole team paid for Sakshi’s honesty. If you were on that team, what would you say to her on the bus?
practice:
  hi: आज खेल या पढ़ाई में मुझे अपनी वह चूक भी माननी है जो किसी ने नहीं देखी।
  en: Today, in a game or in class, I will own a slip even if nobody saw it.
homeTask:
  hi: परिवार के साथ कोई खेल खेलो और अपनी हर चूक ख़ुद बताओ।
  en: Play a game with your family and call every one of your own fouls.
questions:
  - key: q1
    prompt:
      hi: कबड्डी फ़ाइनल में साक्षी ने ख़ुद को आउट बताया और टीम हार गई। फिर भी बाद में विवाद उसी से क्यों सुलझवाया गया?
      en: Sakshi called herself out and her team lost the kabaddi final. Why was she later asked to settle a dispute?
    options:
      - hi: उसने नुकसान सहकर भी सच बोला था
        en: She had told the truth at a cost
      - hi: उसे खेल के नियम सबसे अच्छे आते थे
        en: She knew the rules better than anyone
      - hi: उसे टीम की नई कप्तान बनाया गया था
        en: She had been made the new captain
      - hi: वह हमेशा कप्तान का पक्ष लेती थी
        en: She always took the captain’s side
    correctIndex: 0
    explanation:
      hi: जो अपने नुकसान पर भी सच बोले, उसकी बात पर नाराज़ लोग भी भरोसा करते हैं।
      en: Even people who are angry trust someone who is truthful when it hurts her.
  - key: q2
    prompt:
      hi: रामायण के “सत्यमूलानि सर्वाणि” का क्या अर्थ है?
      en: What does the Ramayana’s “satyamūlāni sarvāṇi” mean?
    options:
      - hi: सबका सत्य अलग होता है
        en: Everyone has a different truth
      - hi: सत्य सबको कड़वा लगता है
        en: Truth tastes bitter to everyone
      - hi: सबकी जड़ सत्य में है
        en: Everything is rooted in truth
      - hi: सत्य सबसे छिपा रहता है
        en: Truth stays hidden from all
    correctIndex: 2
    explanation:
      hi: मूल का अर्थ है जड़। जैसे पेड़ जड़ पर टिकता है, वैसे सब कुछ सत्य पर।
      en: Mūla means root. Everything stands on truth as a tree stands on its roots.
  - key: q3
    prompt:
      hi: “सत्ये धर्मः सदाश्रितः” के अनुसार सही आचरण सदा किस पर टिका है?
      en: According to “satye dharmaḥ sadāśritaḥ”, what does right conduct always rest on?
    options:
      - hi: परंपरा पर
        en: Old custom
      - hi: सच्चाई पर
        en: Truthfulness
      - hi: बहुमत पर
        en: The majority
      - hi: दंड के डर पर
        en: Fear of penalty
    correctIndex: 1
    explanation:
      hi: “सत्ये” यानी सत्य पर, और “आश्रितः” यानी टिका हुआ।
      en: “Satye” means on truth, and “āśritaḥ” means resting.
  - key: q4
    prompt:
      hi: जोड़ की भूल से तुम्हें पाँच अंक ज़्यादा मिले और तुम प्रथम आ गए। क्या करना ठीक है?
      en: A totalling error gives you five extra marks and first place. What is the right thing to do?
    options:
      - hi: अगली बार उतने अंक सच में लाना
        en: Earn those marks next time
      - hi: किसी के पूछने पर ही सच बताना
        en: Admit it only if asked
      - hi: दूसरे स्थान वाले को दावत देना
        en: Treat the runner-up to lunch
      - hi: शिक्षक को जोड़ की भूल दिखाना
        en: Show the teacher the error
    correctIndex: 3
    explanation:
      hi: भूल तुम्हारी नहीं थी, पर चुप रहने से किसी और का स्थान तुम्हारे पास रह जाएगा।
      en: The error was not yours, but silence would let you keep someone else’s place.
