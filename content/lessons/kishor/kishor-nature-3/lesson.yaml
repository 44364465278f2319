topicId: 7
order: 3
title:
  hi: गुड़िया के पेड़
  en: The baby’s trees
pictureDescription:
  hi: तपती धूप में कोमल अपनी छोटी बहन के नाम के पौधों के लिए मटका ला रही है।
  en: Under a blazing sun, Komal carries a pot of water to her baby sister’s saplings.
story:
  hi: |-
    राजसमंद के उस गाँव में बेटी के जन्म पर पेड़ लगाए जाते हैं। पिछले सावन कोमल की छोटी बहन के नाम के पौधे लगे, तो ढोल बजा और सबने फ़ोटो खिंचवाई। फिर गर्मी आई। पिताजी काम पर सूरत चले गए, माँ बच्ची में उलझ गईं, और घर के हिस्से के बारह पौधे मुरझाने लगे।

    तेरह साल की कोमल ने दाल और सब्ज़ी धोने का पानी मटके में जमा करना शुरू किया। रोज़ सुबह चार फेरे। उसी समय सहेलियाँ मेहँदी सीखने जाती थीं।

    “छाया आने में दस साल लगेंगे,” पिंकी ने कहा। “तब तू यहाँ होगी भी?”

    जून में तीन पौधे सूख गए। कोमल ने मटका पटक-सा दिया और पास के नीम के नीचे जा बैठी। बहुत हुआ। कल से वह भी मेहँदी सीखेगी।

    बकरियाँ लिए दादी उधर से निकलीं। “अपने ही पेड़ के नीचे बैठी है। तेरे जन्म वाले साल सूखा पड़ा था। तेरी बुआ इसके लिए कोस भर दूर से पानी लाती थी।”

    “बुआ तो जोधपुर में रहती हैं। वे कभी इसकी छाया में बैठीं?”

    “कहाँ! तब यह घुटने भर का था।”

    कोमल देर तक ऊपर पत्तियों को देखती रही। फिर उसने मटका उठाया। अभी दो फेरे बाकी थे।

    पहली बारिश तक नौ पौधे ज़िंदा थे।
  en: |-
    In Komal’s village in Rajasthan, trees are planted whenever a girl is born. When her baby sister’s saplings went in, there were drums and photographs. Then summer came. Father left for work in Surat, Mother was busy with the baby, and the family’s twelve saplings began to droop.

    Komal, who was thirteen, started saving the kitchen rinse water in a pot. Four trips every morning, just when her friends went to their henna class.

    “They won’t give shade for ten years,” said Pinky. “Will you even be here?”

    In June three saplings died. Komal thumped the pot down and sat under a neem tree. Enough. Tomorrow she would learn henna too.

    Grandmother came by with the goats. “That’s your own tree you’re under. There was a drought the year you were born. Your aunt carried water two miles for it.”

    “But she lives in Jodhpur. Did she ever sit in its shade?”

    “How could she? It only came up to her knee.”

    Komal looked up into the leaves for a long time. Then she lifted the pot. There were two trips left.

    When the rains came, nine saplings were alive.
verse:
  devanagari: |-
    दशकूपसमा वापी दशवापीसमो ह्रदः ।
    दशह्रदसमः पुत्रो दशपुत्रसमो द्रुमः ॥
  translit: |-
    daśakūpasamā vāpī daśavāpīsamo hradaḥ
    daśahradasamaḥ putro daśaputrasamo drumaḥ
  wordMeanings:
    - word: दशकूपसमा
      hi: दस कुओं के बराबर
      en: equal to ten wells
    - word: वापी
      hi: एक बावड़ी
      en: a stepwell
    - word: दशवापीसमः
      hi: दस बावड़ियों के बराबर
      en: equal to ten stepwells
    - word: ह्रदः
      hi: एक सरोवर
      en: a lake
    - word: दशह्रदसमः
      hi: दस सरोवरों के बराबर
      en: equal to ten lakes
    - word: पुत्रः
      hi: एक पुत्र, सन्तान
      en: a son, a child
    - word: दशपुत्रसमः
      hi: दस पुत्रों (सन्तानों) के बराबर
      en: equal to ten sons (children)
    - word: द्रुमः
      hi: एक वृक्ष
      en: a tree
  meaning:
    hi: 'एक पौधे को सन्तान की तरह पालती हुई पार्वती कहती हैं: एक बावड़ी दस कुओं के बराबर है, एक सरोवर दस बावड़ियों के, एक सन्तान दस सरोवरों के और एक वृक्ष दस सन्तानों के बराबर है।'
    en: 'Raising a sapling as her own child, Parvati says: One stepwell is worth ten wells, one lake ten stepwells, one child ten lakes, and one tree ten children.'
  source:
    hi: मत्स्यपुराण 154.512
    en: Matsya Purana 154.512
  edition: Calcutta 1954 edition as numbered in the GRETIL e-text, where the verse has a third line
reflection:
  hi: तुम किन चीज़ों का सुख ले रहे हो जिनके लिए मेहनत किसी और ने की थी? तुम आगे वालों के लिए क्या छोड़ना चाहोगे?
  en: What do you enjoy that someone else worked for and never used? What would you like to leave for others?
practice:
  hi: आज मुझे एक पौधे की ज़िम्मेदारी लेनी है और उसे बचाए हुए पानी से सींचना है।
  en: Today I will take charge of one plant and water it with water I have saved.
homeTask:
  hi: दाल, चावल या सब्ज़ी धोने का पानी इकट्ठा करो और किसी पौधे में डालो।
  en: Collect the water used to rinse rice, dal or vegetables, and give it to a plant.
questions:
  - key: q1
    prompt:
      hi: कोमल जिस नीम के नीचे बैठी है, उसे बुआ ने सींचा था, पर ख़ुद कभी उसकी छाया नहीं पाई। इससे क्या सीख मिलती है?
      en: Komal sits under a neem that her aunt watered but never got any shade from. What does this teach her?
    options:
      - hi: वही पेड़ लगाओ जो अपने काम आए
        en: Plant only what you will use yourself
      - hi: पौधे बिना देखभाल के बढ़ जाते हैं
        en: Saplings grow without any care
      - hi: हमारी मेहनत अगली पीढ़ी को फलती है
        en: Our care serves those who follow
      - hi: पौधे सींचने की मेहनत बेकार ही जाती है
        en: Watering trees is wasted effort
    correctIndex: 2
    explanation:
      hi: वह उस नीम की छाया में बैठी थी जिसे बुआ ने सूखे में बचाया था।
      en: She was sitting in the shade of a neem that her aunt had saved in a drought.
  - key: q2
    prompt:
      hi: मत्स्य पुराण के “दशकूपसमा वापी” वाले श्लोक में सबसे ऊँचा स्थान किसका है?
      en: In the Matsya Purana verse “daśakūpasamā vāpī”, what is valued most highly?
    options:
      - hi: पेड़ का
        en: A tree
      - hi: कुएँ का
        en: A well
      - hi: झील का
        en: A lake
      - hi: बावड़ी का
        en: A stepwell
    correctIndex: 0
    explanation:
      hi: क्रम कुएँ से शुरू होता है और पेड़ पर पूरा होता है।
      en: The ladder of comparisons begins with a well and ends with a tree.
  - key: q3
    prompt:
      hi: “दशपुत्रसमो द्रुमः” कहकर पार्वती पेड़ को किसके बराबर बताती हैं?
      en: With “daśaputrasamo drumaḥ”, what does Parvati say that one tree equals?
    options:
      - hi: दस गाँवों के
        en: Ten villages
      - hi: दस गायों के
        en: Ten cows
      - hi: दस महलों के
        en: Ten palaces
      - hi: दस संतानों के
        en: Ten children
    correctIndex: 3
    explanation:
      hi: पार्वती पौधे को संतान की तरह पालती हैं। एक पेड़ कई पीढ़ियों का भला करता है।
      en: Parvati raises a sapling as her child. One tree serves many generations.
  - key: q4
    prompt:
      hi: स्कूल ने सौ पौधे लगाए। अभियान की सफलता का सबसे अच्छा पैमाना क्या है?
      en: Your school plants a hundred saplings. What is the best measure of success?
    options:
      - hi: उस दिन कितने मेहमान आए
        en: How many guests came that day
      - hi: साल भर बाद कितने ज़िंदा हैं
        en: How many are alive a year later
      - hi: अख़बार में कितनी तस्वीरें छपीं
        en: How many photos the papers printed
      - hi: पौधे कितनी जल्दी लगा दिए गए
        en: How quickly they were all planted
    correctIndex: 1
    explanation:
      hi: पौधा लगाना एक दिन का काम है। पेड़ वह देखभाल से बनता है।
      en: Planting takes a day. It is care that turns a sapling into a tree.
