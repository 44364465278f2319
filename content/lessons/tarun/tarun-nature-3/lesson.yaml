topicId: 7
order: 3
title:
  hi: पानी किसका है
  en: Whose water is it?
pictureDescription:
  hi: निवासियों की बैठक में मेघना पानी बचाने की अपनी योजना दिखा रही है।
  en: At the residents’ meeting, Meghana presents her plan for using less water.
story:
  hi: |-
    बेंगलुरु की उस इमारत में मार्च से ही टैंकर आने लगे थे। समिति ने हल निकाला, बारह सौ फ़ुट गहरा नया बोरवेल। प्रस्ताव मेघना के पापा का था।

    घर में काम करने वाली लक्ष्मी अक्का उन दिनों देर से आ रही थीं। “हमारी बस्ती का नल अब रात तीन बजे थोड़ा-सा चलता है,” उन्होंने बताया। “जब से आसपास गहरे बोर हुए हैं।” बस्ती दीवार के ठीक उस पार थी। मेघना भूगोल में पढ़ चुकी थी कि ज़मीन के नीचे का पानी दीवारें नहीं मानता।

    उसने हफ़्ते भर मीटर पढ़े और पापा को हिसाब दिखाया। वे बोले, “बैठक में मेरी बात मत काटना।” मेघना ने कहा, “मुझे बोलना पड़ेगा, पापा। इसीलिए पहले आपको बता रही हूँ।”

    रविवार को उसने चार्ट खोला। रिसाव रोकें, छत का पानी सहेजें और स्विमिंग पूल गर्मियों में बंद रखें, तो एक तिहाई पानी बच सकता था।

    “ज़मीन हमारी है, तो पानी भी हमारा,” किसी ने कहा। फिर कोई बोला, “पूल में रोज़ तो तुम्हीं तैरती हो।”

    “जी,” मेघना ने कहा। उसकी तैराकी प्रतियोगिता जून में थी। “इसीलिए वह सूची में सबसे ऊपर है।”

    बोरवेल रद्द नहीं हुआ, छह महीने टला। पूल बंद हुआ, और दोस्तों ने इसका दोष उसी को दिया। पापा दो दिन कम बोले। तीसरे दिन स्नानघर में फ़व्वारे के नीचे एक बाल्टी रखी थी।
  en: |-
    By March, the Bengaluru apartment block was buying water by the tanker. The committee’s answer was a borewell twelve hundred feet deep. The proposal was Meghana’s father’s.

    Lakshmi, who cleaned their flat, had been arriving late. “Our tap only runs at three in the morning now,” she explained. “Ever since the deep wells came.” Her settlement lay just across the wall, and Meghana knew from geography that groundwater ignores walls.

    She read meters for a week and showed her father the figures. “Don’t contradict me at the meeting,” he said. “I have to speak, Papa. That’s why I’m telling you first.”

    On Sunday she put up her chart. By fixing leaks, collecting rain and closing the pool for the summer, they could save a third.

    “Our land, our water,” someone said. Another added, “You’re the one who swims every day.”

    “Yes,” said Meghana. Her swimming trials were in June. “That’s why it’s first on the list.”

    The borewell was not cancelled, only put off for six months. The pool closed, and her friends blamed her. Her father said little for two days. On the third, there was a bucket standing under his shower.
verse:
  devanagari: |-
    ईशा वास्यमिदं सर्वं यत्किञ्च जगत्यां जगत् ।
    तेन त्यक्तेन भुञ्जीथा मा गृधः कस्य स्विद्धनम् ॥
  translit: |-
    īśā vāsyamidaṃ sarvaṃ yatkiñca jagatyāṃ jagat
    tena tyaktena bhuñjīthā mā gṛdhaḥ kasya sviddhanam
  wordMeanings:
    - word: ईशा
      hi: ईश्वर से
      en: by the Divine
    - word: वास्यम्
      hi: आच्छादित (व्याप्त) समझना चाहिए
      en: is to be seen as enveloped
    - word: इदम्
      hi: यह
      en: this
    - word: सर्वम्
      hi: सब
      en: all
    - word: यत्
      hi: जो
      en: whatever
    - word: किञ्च
      hi: कुछ भी
      en: at all
    - word: जगत्याम्
      hi: संसार में
      en: in the world
    - word: जगत्
      hi: गतिशील है
      en: moves
    - word: तेन
      hi: इसलिए
      en: therefore
    - word: त्यक्तेन
      hi: त्याग के भाव से
      en: in a spirit of letting go
    - word: भुञ्जीथाः
      hi: उपभोग करो
      en: enjoy
    - word: मा
      hi: मत
      en: do not
    - word: गृधः
      hi: लालच करो
      en: covet
    - word: कस्य
      hi: किसी के
      en: anyone's
    - word: स्वित्
      hi: भी
      en: at all
    - word: धनम्
      hi: धन का
      en: wealth
  meaning:
    hi: इस गतिशील संसार में जो कुछ भी है, उस सबको ईश्वर से व्याप्त समझो। इसलिए त्याग के भाव से उसका उपभोग करो; किसी के भी धन का लालच मत करो।
    en: See all this, whatever moves in this moving world, as enveloped by the Divine. Enjoy it, therefore, in a spirit of letting go, and do not covet anyone's wealth.
  source:
    hi: ईशावास्योपनिषद् 1
    en: Isha Upanishad 1
  edition: Kanva recension; the verse is also Shukla Yajurveda 40.1
  context:
    hi: 'यह ईशावास्य उपनिषद् का पहला मंत्र है, और उपनिषद् का नाम इसी के आरंभिक शब्दों से पड़ा है। अगला मंत्र कर्म करते हुए सौ वर्ष जीने की इच्छा रखने को कहता है। अंतिम शब्दों को प्रश्न की तरह भी पढ़ा गया है: लालच मत करो, धन आख़िर किसका है?'
    en: 'This is the first mantra of the Isha Upanishad, which takes its name from the opening word. The next mantra tells us to wish to live a hundred years, doing our work. The closing words have also been read as a question: do not covet, for whose is wealth?'
reflection:
  hi: किस साझी चीज़ को तुम सिर्फ़ इसलिए अपना मानते हो कि उसका दाम दे सकते हो? उसमें से कितना छोड़ सकते हो?
  en: Which shared resource do you treat as yours just because you can pay for it? How much of it could you give up?
practice:
  hi: आज मुझे अपने इस्तेमाल का पानी नापना है और उसमें से कुछ बचाना है।
  en: Today I will measure the water I use and save some of it.
homeTask:
  hi: घर के सारे नल जाँचो और परिवार के साथ पानी बचाने का एक उपाय शुरू करो।
  en: Check every tap at home, and start one water-saving measure with your family.
questions:
  - key: q1
    prompt:
      hi: “ज़मीन हमारी है, तो नीचे का सारा पानी भी हमारा।” गहरे बोरवेल के इस तर्क में क्या कमी है?
      en: “It is our land, so all the water below is ours.” What is wrong with this case for a deeper borewell?
    options:
      - hi: गहराई का पानी कभी पीने लायक नहीं होता
        en: Deep water is never fit for drinking
      - hi: भूजल पड़ोसियों के साथ साझा होता है
        en: Groundwater is shared with neighbours
      - hi: बोरवेल हमेशा टैंकर से महँगा पड़ता है
        en: Borewells always cost more than tankers
      - hi: शहरों के नीचे पानी होता ही नहीं
        en: There is no water beneath cities
    correctIndex: 1
    explanation:
      hi: भूजल चारदीवारी पर नहीं रुकता। एक जगह ज़्यादा खींचने से पास के कुएँ सूख सकते हैं।
      en: Groundwater does not stop at a boundary wall. Heavy pumping in one place can dry up wells nearby.
  - key: q2
    prompt:
      hi: “तेन त्यक्तेन भुञ्जीथाः” संसार की चीज़ों का उपभोग कैसे करने को कहता है?
      en: How does “tena tyaktena bhuñjīthāḥ” tell us to enjoy the world?
    options:
      - hi: दूसरों से पहले पहुँचकर
        en: By getting there before others
      - hi: जितना ख़रीद सकें, उतना
        en: As far as we can afford
      - hi: त्याग के भाव से
        en: In a spirit of letting go
      - hi: सबकी नज़र से छिपाकर
        en: Out of everyone’s sight
    correctIndex: 2
    explanation:
      hi: 'मंत्र उपभोग को त्याग के साथ जोड़ता है: बरतो, पर कब्ज़े और लालच के बिना।'
      en: 'The mantra joins enjoyment to renunciation: use things without grasping at them.'
  - key: q3
    prompt:
      hi: ईशावास्य उपनिषद् के “मा गृधः” का क्या अर्थ है?
      en: What does “mā gṛdhaḥ” in the Isha Upanishad mean?
    options:
      - hi: लालच मत करो
        en: Do not covet
      - hi: शोक मत करो
        en: Do not grieve
      - hi: क्रोध मत करो
        en: Do not rage
      - hi: आलस मत करो
        en: Do not be idle
    correctIndex: 0
    explanation:
      hi: जब सब कुछ ईश्वर से व्याप्त है, तो किसी के धन का लालच करने का आधार नहीं बचता।
      en: If everything is enveloped by the Divine, there is no ground for coveting anyone’s wealth.
  - key: q4
    prompt:
      hi: तुम मोहल्ले से पानी बचाने की अपील करना चाहते हो। सबसे ईमानदार शुरुआत क्या होगी?
      en: You want your neighbourhood to save water. What is the most honest way to begin?
    options:
      - hi: पहले अपनी टंकियाँ भर लेना
        en: Fill your own tanks first
      - hi: पहले अपने घर की खपत घटाना
        en: Cut your own household’s use first
      - hi: सिर्फ़ किराएदारों पर सीमा लगवाना
        en: Seek limits only for tenants
      - hi: पड़ोसी बस्ती को दोष देना
        en: Blame the next settlement
    correctIndex: 1
    explanation:
      hi: जो त्याग दूसरों से माँगना है, उसमें अपना हिस्सा पहले देना होता है।
      en: If you ask others to give something up, your own share comes first.
