topicId: 4
order: 3
title:
  hi: पेट की घड़ी
  en: The tummy clock
pictureDescription:
  hi: तन्वी अपने चाचा को खाने के समय वाली घड़ी दिखा रही है, जिस पर भोजन के चित्र बने हैं।
  en: Tanvi shows her uncle a mealtime clock with pictures of food on its face.
story:
  hi: |-
    बीकानेर में तन्वी से तेज़ खो-खो कोई नहीं खेलता था। पर उस दिन वह दो चक्कर में ही हाँफकर बैठ गई। उसकी टीम हार गई।

    घर पर चाचा ने पूछा, “नाश्ते में क्या खाया था?” “कुछ नहीं।” “और दोपहर में?” “भुजिया। पूरा पैकेट। फिर रोटी की जगह ही नहीं बची।” चाचा हँसे, “मेरा ऊँट भी समय पर चारा न मिले, तो बैठ जाता है।”

    दोनों ने गत्ते की एक घड़ी बनाई। अंकों की जगह तन्वी ने दूध, दाल-रोटी और फल बनाए। “और भुजिया?” उसने डरते-डरते पूछा। “शाम को, छोटी कटोरी में।”

    अगले दिन ग्यारह बजे ही पैकेट उसे बुलाने लगा। तन्वी ने उसे उठाया, सूँघा और वापस रख दिया। अगले मैच में वह आखिर तक दौड़ी। और शाम वाली कटोरी पहले से ज़्यादा स्वादिष्ट लगी।
  en: |-
    Nobody in Bikaner was quicker at kho-kho than Tanvi. But one day she sat down, panting, after only two rounds. Her team lost.

    “What did you have for breakfast?” asked her uncle. “Nothing.” “And lunch?” “Bhujia. The whole packet. Then there was no room for roti.” He laughed. “My camel sits down too, if he isn’t fed on time.”

    They made a cardboard clock. In place of numbers, Tanvi drew milk, dal, roti and fruit. “And bhujia?” she asked nervously. “One small bowl, in the evening.”

    By eleven the next morning, the packet was calling her. She picked it up, sniffed it and put it back. In her next match she ran to the very end. And that evening’s little bowl tasted better than ever.
verse:
  devanagari: हिताशी स्यान्मिताशी स्यात् कालभोजी जितेन्द्रियः ।
  translit: hitāśī syānmitāśī syāt kālabhojī jitendriyaḥ
  wordMeanings:
    - word: हिताशी
      hi: सेहत के लिए अच्छा खाने वाला
      en: one who eats wholesome food
    - word: स्यात्
      hi: होना चाहिए
      en: one should be
    - word: मिताशी
      hi: सही मात्रा में खाने वाला
      en: one who eats the right amount
    - word: स्यात्
      hi: होना चाहिए
      en: one should be
    - word: कालभोजी
      hi: समय पर खाने वाला
      en: one who eats on time
    - word: जितेन्द्रियः
      hi: इंद्रियों को वश में रखने वाला
      en: one who is in charge of the senses
  meaning:
    hi: वही खाओ जो सेहत के लिए अच्छा हो, सही मात्रा में खाओ, समय पर खाओ और स्वाद के लालच में मत पड़ो।
    en: Eat what is good for you, eat the right amount, eat on time, and do not let cravings rule you.
  source:
    hi: चरकसंहिता, निदानस्थान 6.11
    en: Charaka Samhita, Nidanasthana 6.11
  edition: Numbering of the cited e-text, which agrees with the SARIT text; adhyaya.verse, first half
practice:
  hi: आज मुझे समय पर खाना है, और उतना ही जितनी भूख हो।
  en: Today I will eat on time, and just enough to feel full.
homeTask:
  hi: आज तीनों समय बैठकर खाना खाओ और उसमें एक फल या सब्ज़ी ज़रूर लो।
  en: Sit down for all three meals today, and include a fruit or a vegetable.
questions:
  - key: q1
    prompt:
      hi: तन्वी ने नाश्ता नहीं किया और दोपहर में बस भुजिया खाई। वह खो-खो में जल्दी क्यों थक गई?
      en: Tanvi skipped breakfast and had only bhujia for lunch. Why did she tire so soon at kho-kho?
    options:
      - hi: वह खेल के नियम भूल गई थी
        en: She had forgotten the rules
      - hi: सही भोजन नहीं मिला था
        en: Her body lacked proper food
      - hi: बहुत ज़्यादा रोटियाँ खाई थीं
        en: She had eaten too many rotis
      - hi: उसे और भुजिया खानी चाहिए थी
        en: She needed even more bhujia
    correctIndex: 1
    explanation:
      hi: नाश्ता और भोजन छोड़ने से शरीर को दौड़ने की ताकत नहीं मिली।
      en: Without breakfast or lunch, her body had no energy to run on.
  - key: q2
    prompt:
      hi: “मिताशी” कौन होता है?
      en: Who is a “mitāśī”?
    options:
      - hi: सही मात्रा में खाने वाला
        en: One who eats the right amount
      - hi: केवल मीठा खाने वाला
        en: One who eats only sweets
      - hi: मित्रों के साथ खाने वाला
        en: One who eats with friends
      - hi: दिन भर भूखा रहने वाला
        en: One who goes hungry all day
    correctIndex: 0
    explanation:
      hi: मित यानी नपा-तुला, न बहुत ज़्यादा और न बहुत कम।
      en: 'Mita means measured: neither too much nor too little.'
  - key: q3
    prompt:
      hi: “कालभोजी” कब खाता है?
      en: When does a “kālabhojī” eat?
    options:
      - hi: जब भी मन करे
        en: Whenever he likes
      - hi: केवल रात में
        en: Only late at night
      - hi: सबके खाने के बाद
        en: After everyone else
      - hi: सही समय पर
        en: At the proper time
    correctIndex: 3
    explanation:
      hi: काल यानी समय और भोजी यानी खाने वाला।
      en: Kāla is time, and bhojī is one who eats.
  - key: q4
    prompt:
      hi: खाना दस मिनट में बनने वाला है और सामने चिप्स रखे हैं। समझदारी क्या है?
      en: Dinner is ten minutes away and there are chips in front of you. What is wise?
    options:
      - hi: चिप्स से पेट भर लेना
        en: Filling up on the chips
      - hi: दोनों ठूँसकर खा लेना
        en: Stuffing yourself with both
      - hi: खाने का इंतज़ार करना
        en: Waiting for dinner
      - hi: आज कुछ भी न खाना
        en: Eating nothing tonight
    correctIndex: 2
    explanation:
      hi: थोड़ा रुकने से भूख उस भोजन के लिए बचती है, जो ताकत देता है।
      en: Waiting saves your appetite for the food that nourishes you.
