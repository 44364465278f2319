- key: b01
  topicId: 1
  prompt:
    hi: तुम्हारा गृहकार्य भूल से रह गया। शिक्षिका पूछें, तो क्या कहना ठीक है?
    en: You forgot to do your homework. What should you tell the teacher?
  options:
    - hi: कॉपी घर पर ही छूट गई है
      en: I left my notebook at home
    - hi: कल रात घर में बिजली नहीं थी
      en: We had no power last night
    - hi: मुझे किसी ने बताया ही नहीं
      en: Nobody told me about the work
    - hi: याद नहीं रहा, आज पूरा होगा
      en: I forgot; I will do it today
  correctIndex: 3
  explanation:
    hi: सच बताकर काम पूरा करने से भरोसा बना रहता है।
    en: Telling the truth and making up the work keeps trust alive.
- key: b02
  topicId: 1
  prompt:
    hi: “न ब्रूयात् सत्यमप्रियम्” किससे बचने को कहता है?
    en: What does “na brūyāt satyamapriyam” ask us to avoid?
  options:
    - hi: बड़ों के सामने बोलने से
      en: Speaking in front of elders
    - hi: कड़वे ढंग से सच कहने से
      en: Telling the truth hurtfully
    - hi: अपनी गलती मान लेने से
      en: Admitting our own mistakes
    - hi: दूसरों की तारीफ़ करने से
      en: Praising other people’s work
  correctIndex: 1
  explanation:
    hi: सच कहना है, पर ऐसे कि सुनने वाले को बेवजह चोट न लगे।
    en: We should tell the truth in a way that does not wound needlessly.
- key: b03
  topicId: 2
  prompt:
    hi: घोंसले में चिड़िया के अंडे दिखे। क्या करना सबसे अच्छा है?
    en: You spot eggs in a bird’s nest. What is best?
  options:
    - hi: अंडों को हाथ से गरमाना
      en: Warm them in your hands
    - hi: घोंसला घर के भीतर रखना
      en: Bring the nest indoors
    - hi: दूर से देखकर हट जाना
      en: Look from afar and leave
    - hi: दोस्तों को छूकर दिखाना
      en: Let your friends touch them
  correctIndex: 2
  explanation:
    hi: अंडों की सबसे अच्छी देखभाल चिड़िया खुद करती है।
    en: The parent birds look after their eggs best when left in peace.
- key: b04
  topicId: 2
  prompt:
    hi: इनमें से “परोपकार” कौन-सा है?
    en: Which of these is “paropakāra”?
  options:
    - hi: बीमार साथी को पाठ समझाना
      en: Tutoring a sick classmate
    - hi: अपना बस्ता खुद जमा लेना
      en: Packing your own school bag
    - hi: दौड़ में सबसे पहले आ जाना
      en: Coming first in a race
    - hi: अपने लिए पैसे बचाकर रखना
      en: Saving money for yourself
  correctIndex: 0
  explanation:
    hi: परोपकार यानी दूसरे की भलाई करना।
    en: Paropakāra means doing good to someone else.
- key: b05
  topicId: 3
  prompt:
    hi: लगता है शिक्षक ने जोड़ में गलती की है। आदर से कैसे बताएँ?
    en: You think your teacher has added wrongly. How do you say so respectfully?
  options:
    - hi: हाथ उठाकर विनम्रता से पूछकर
      en: Raise a hand and ask
    - hi: पीछे से ज़ोर से गलती बताकर
      en: Shout it from the back
    - hi: साथी के साथ उनकी हँसी उड़ाकर
      en: Giggle with a friend
    - hi: बिना पूछे उनका लिखा मिटाकर
      en: Rub it out without asking
  correctIndex: 0
  explanation:
    hi: आदर का मतलब चुप रहना नहीं है। सवाल विनम्रता से पूछा जा सकता है।
    en: Respect does not mean silence. We can question politely.
- key: b06
  topicId: 3
  prompt:
    hi: “वृद्धोपसेवी” कौन होता है?
    en: Who is a “vṛddhopasevī”?
  options:
    - hi: पुरानी चीज़ें जमा करने वाला
      en: One who collects old things
    - hi: बहुत लंबी उम्र तक जीने वाला
      en: One who lives very long
    - hi: अपना धन बढ़ाते रहने वाला
      en: One who keeps growing richer
    - hi: बुज़ुर्गों की सेवा करने वाला
      en: One who cares for elders
  correctIndex: 3
  explanation:
    hi: वृद्ध यानी बुज़ुर्ग और उपसेवी यानी सेवा करने वाला।
    en: Vṛddha is an elder, and upasevī is one who looks after them.
- key: b07
  topicId: 4
  prompt:
    hi: मैदान से लौटते ही खाना परोस दिया गया। पहले क्या करना चाहिए?
    en: You come in from playing and lunch is served. What comes first?
  options:
    - hi: कमीज़ से हाथ पोंछना
      en: Wiping hands on your shirt
    - hi: साबुन से हाथ धोना
      en: Washing hands with soap
    - hi: हाथों की धूल झाड़ना
      en: Dusting off your hands
    - hi: बस उँगलियाँ भिगोना
      en: Wetting your fingertips
  correctIndex: 1
  explanation:
    hi: साबुन उन कीटाणुओं को भी हटाता है, जो दिखाई नहीं देते।
    en: Soap removes even the germs that we cannot see.
- key: b08
  topicId: 4
  prompt:
    hi: दाँत साफ़ करने की सही आदत कौन-सी है?
    en: Which is the right habit for brushing teeth?
  options:
    - hi: केवल स्कूल वाले दिन
      en: Only on school days
    - hi: केवल मिठाई खाने के बाद
      en: Only after eating sweets
    - hi: सुबह और सोने से पहले
      en: Morning and bedtime
    - hi: जब दाँत में दर्द हो
      en: Whenever a tooth aches
  correctIndex: 2
  explanation:
    hi: रोज़ दो बार ब्रश करने से दाँत और मसूड़े स्वस्थ रहते हैं।
    en: Brushing twice a day keeps teeth and gums healthy.
- key: b09
  topicId: 5
  prompt:
    hi: गणित का सवाल दो बार गलत हो गया। अब क्या करना सबसे अच्छा है?
    en: You have got a sum wrong twice. What is best now?
  options:
    - hi: पीछे से उत्तर उतार लेना
      en: Copy the printed answer
    - hi: गलती ढूँढकर फिर करना
      en: Find the slip and retry
    - hi: दीदी से हल लिखवा लेना
      en: Get your sister to write it
    - hi: उसे छोड़कर भूल जाना
      en: Skip it and forget it
  correctIndex: 1
  explanation:
    hi: गलती समझकर दोबारा करने से ही तरीका आता है।
    en: We learn the method by understanding the slip and trying again.
- key: b10
  topicId: 5
  prompt:
    hi: इनमें से स्वावलंबन कौन-सा है?
    en: Which of these shows self-reliance?
  options:
    - hi: अपना बस्ता खुद लगाना
      en: Packing your own bag
    - hi: माँ से जूते ढुँढवाना
      en: Having Ma find your shoes
    - hi: दोस्त से चित्र बनवाना
      en: Having a friend draw for you
    - hi: याद दिलाने पर ही पढ़ना
      en: Studying only when told
  correctIndex: 0
  explanation:
    hi: जो काम हम कर सकते हैं, उसे खुद करना स्वावलंबन है।
    en: Self-reliance is doing for ourselves what we are able to do.
- key: b11
  topicId: 6
  prompt:
    hi: खेल का तय समय खत्म हुआ, पर फ़ोन पर अगला स्तर खुल गया। संयम क्या है?
    en: Your game time is over, but a new level has opened. What shows self-control?
  options:
    - hi: बस एक स्तर और खेलना
      en: Playing just one more level
    - hi: आवाज़ बंद करके खेलना
      en: Playing with the sound off
    - hi: और समय की ज़िद करना
      en: Insisting on extra time
    - hi: फ़ोन रख देना
      en: Putting the phone away
  correctIndex: 3
  explanation:
    hi: मन ललचाए, तब भी तय बात पर टिके रहना संयम है।
    en: Self-control is keeping to what you agreed even when tempted.
- key: b12
  topicId: 6
  prompt:
    hi: “प्रकुपितः” कैसे व्यक्ति को कहते हैं?
    en: What kind of person is “prakupitaḥ”?
  options:
    - hi: बहुत घबराया हुआ
      en: Very nervous
    - hi: बहुत थका हुआ
      en: Very tired
    - hi: बहुत गुस्साया हुआ
      en: Very angry
    - hi: बहुत ललचाया हुआ
      en: Very greedy
  correctIndex: 2
  explanation:
    hi: कोप यानी गुस्सा। प्रकुपित वह है, जो गुस्से से भरा हो।
    en: Kopa is anger, and prakupita is someone full of it.
- key: b13
  topicId: 7
  prompt:
    hi: सब्ज़ियाँ धोने के बाद बचे पानी का सबसे अच्छा उपयोग क्या है?
    en: What is the best use for water left from rinsing vegetables?
  options:
    - hi: नाली में बहाना
      en: Flushing the drain
    - hi: पौधों में डालना
      en: Watering plants
    - hi: पीने के लिए रखना
      en: Keeping it to drink
    - hi: सड़क पर फेंकना
      en: Wetting the road
  correctIndex: 1
  explanation:
    hi: यह पानी पीने लायक नहीं, पर पौधों के काम आता है।
    en: It is not fit to drink, but plants can use it.
- key: b14
  topicId: 7
  prompt:
    hi: “फलान्यपि परार्थाय” के अनुसार पेड़ के फल किसके लिए हैं?
    en: By “phalānyapi parārthāya”, who are a tree’s fruits for?
  options:
    - hi: दूसरों के लिए
      en: For others
    - hi: खुद पेड़ के लिए
      en: For the tree itself
    - hi: केवल माली के लिए
      en: For the gardener only
    - hi: केवल राजा के लिए
      en: For the king only
  correctIndex: 0
  explanation:
    hi: परार्थाय यानी दूसरों के लिए। पेड़ अपने फल खुद नहीं खाते।
    en: Parārthāya means for others. Trees do not eat their own fruit.
- key: b15
  topicId: 8
  prompt:
    hi: कक्षा में आई नई छात्रा तुम्हारी भाषा नहीं जानती। क्या करना सबसे अच्छा है?
    en: A new classmate does not know your language. What is best?
  options:
    - hi: भाषा सीखने तक दूर रहना
      en: Wait until she learns it
    - hi: उसकी बोली की नकल उतारना
      en: Mimic the way she speaks
    - hi: इशारों से खेल में बुलाना
      en: Wave her into your game
    - hi: उसे अलग बेंच पर बैठाना
      en: Give her a separate bench
  correctIndex: 2
  explanation:
    hi: साथ खेलने से अपनापन आता है, और भाषा भी।
    en: Playing together brings friendship, and the language follows.
- key: b16
  topicId: 8
  prompt:
    hi: मोहल्ले के पार्क को साफ़ रखना किसकी ज़िम्मेदारी है?
    en: Who is responsible for keeping the neighbourhood park clean?
  options:
    - hi: केवल सफ़ाई वालों की
      en: Only the cleaning staff
    - hi: केवल बड़े लोगों की
      en: Only the grown-ups
    - hi: केवल पास के घरों की
      en: Only the nearest houses
    - hi: वहाँ आने वाले हर व्यक्ति की
      en: Everyone who uses it
  correctIndex: 3
  explanation:
    hi: जो जगह सबकी है, उसकी देखभाल भी सबका काम है।
    en: A place that belongs to all is for all to look after.
