topicId: 2
order: 3
title:
  hi: इक्कीसवाँ दिन
  en: The twenty-first day
pictureDescription:
  hi: तपती दोपहर में प्रज्ञा प्याऊ पर एक डिलीवरी वाले को पानी दे रही है।
  en: On a blazing afternoon, Pradnya hands a delivery rider water at a roadside stall.
story:
  hi: |-
    प्रज्ञा को कॉलेज के आवेदन के लिए समाजसेवा का प्रमाणपत्र चाहिए था। सबसे पास नागपुर के एक चौराहे की प्याऊ पड़ती थी। बीस दिन, रोज़ दो घंटे। वह छप्पर की छाँव में गिलास भरती और दिन गिनती।

    चेहरे धीरे-धीरे पहचान में आए। सलीम भाई खाना पहुँचाते थे और हमेशा खड़े-खड़े पीते थे। एक दिन गिलास पकड़ते हुए उनका हाथ काँप रहा था।

    “आप बोतल क्यों नहीं रखते?”

    “रखता हूँ। आधे घंटे में चाय जैसी हो जाती है। सुबह से अठारह घरों में गया हूँ। पानी किसी ने नहीं पूछा।”

    प्रज्ञा ने उन्हें छाँव में बिठाया। पिछले हफ़्ते उसने ख़ुद खाना देर से लाने पर किसी को एक सितारा दिया था। उसका चेहरा तक याद नहीं था।

    बीसवें दिन प्रमाणपत्र पर दस्तख़त हो गए। अगली सुबह मौसेरे भाई-बहन पचमढ़ी जा रहे थे, और गाड़ी में उसकी सीट पक्की थी। उसने यों ही पूछ लिया, “कल से दोपहर में कौन बैठेगा?” काका बोले, “अगले हफ़्ते एक लड़का आएगा। तब तक बंद रखेंगे।”

    इक्कीसवें दिन फ़ोन पर झरनों की तस्वीरें आती रहीं। हर तस्वीर पर उसका जी ललचाया। दो बजे सलीम भाई रुके। “तुम्हारा काग़ज़ तो बन गया था न?”

    “बन गया,” प्रज्ञा ने गिलास बढ़ाया। “बैठकर पीजिए।”
  en: |-
    Pradnya needed a volunteering certificate for her college application. The nearest option was a water stall at a Nagpur crossroads. Twenty days, two hours a day. She filled glasses under the awning and counted down.

    Slowly the faces became familiar. Salim delivered food, and always drank standing up. One afternoon his hand shook as he took the glass.

    “Why don’t you carry a bottle?”

    “I do. In half an hour it’s as hot as tea. I’ve been to eighteen doors today. Nobody offered me water.”

    She made him sit in the shade. Only last week she had given someone one star for a late lunch. She could not even remember his face.

    On the twentieth day her certificate was signed. Her cousins were leaving for the hills next morning, with a seat kept for her. “Who takes the afternoons now?” she asked. “A boy starts next week,” said the organiser. “We’ll close until then.”

    On the twenty-first day, pictures of waterfalls kept arriving on her phone, and she envied every one. At two o’clock Salim pulled up. “Didn’t you get your paper already?”

    “I did,” said Pradnya, holding out the glass. “Sit down and drink it.”
verse:
  devanagari: |-
    न कामयेऽहं गतिमीश्वरात् परामष्टर्द्धियुक्तामपुनर्भवं वा ।
    आर्तिं प्रपद्येऽखिलदेहभाजामन्तःस्थितो येन भवन्त्यदुःखाः ॥
  translit: |-
    na kāmaye'haṃ gatimīśvarāt parāmaṣṭarddhiyuktāmapunarbhavaṃ vā
    ārtiṃ prapadye'khiladehabhājāmantaḥsthito yena bhavantyaduḥkhāḥ
  wordMeanings:
    - word: न
      hi: नहीं
      en: not
    - word: कामये
      hi: चाहता हूँ
      en: desire
    - word: अहम्
      hi: मैं
      en: I
    - word: गतिम्
      hi: गति, पद
      en: a state
    - word: ईश्वरात्
      hi: ईश्वर से
      en: from God
    - word: पराम्
      hi: सर्वोच्च
      en: the highest
    - word: अष्ट-ऋद्धि-युक्ताम्
      hi: आठ सिद्धियों से युक्त
      en: endowed with the eight powers
    - word: अपुनर्भवम्
      hi: मोक्ष, फिर जन्म न लेना
      en: freedom from rebirth
    - word: वा
      hi: अथवा
      en: or
    - word: आर्तिम्
      hi: पीड़ा को
      en: the pain
    - word: प्रपद्ये
      hi: अपने ऊपर लेता हूँ
      en: I take upon myself
    - word: अखिल-देहभाजाम्
      hi: सभी देहधारियों की
      en: of all embodied beings
    - word: अन्तःस्थितः
      hi: उनके भीतर रहकर
      en: dwelling within them
    - word: येन
      hi: जिससे
      en: so that
    - word: भवन्ति
      hi: वे हो जाते हैं
      en: they become
    - word: अदुःखाः
      hi: दुख से मुक्त
      en: free of sorrow
  meaning:
    hi: 'राजा रन्तिदेव कहते हैं: मैं ईश्वर से न आठ सिद्धियों वाली परम गति चाहता हूँ, न मोक्ष। मैं तो सभी प्राणियों के भीतर रहकर उनकी पीड़ा अपने ऊपर लेना चाहता हूँ, जिससे वे दुख से मुक्त हो जाएँ।'
    en: 'King Rantideva says: I do not ask God for the highest state with its eight powers, nor for freedom from rebirth. Let me dwell within all living beings and take on their pain, so that they may be free of sorrow.'
  source:
    hi: श्रीमद्भागवत पुराण 9.21.12
    en: Bhagavata Purana 9.21.12
  edition: GRETIL e-text numbering; skandha.adhyaya.verse
  context:
    hi: भागवत के नवें स्कंध में राजा रन्तिदेव को अड़तालीस दिन भूखे-प्यासे रहने के बाद भोजन और जल मिलता है। एक के बाद एक अतिथि आते हैं और वे सारा भोजन बाँट देते हैं। अंत में बचा पानी भी एक ऐसे प्यासे को देते हुए, जिसे समाज तिरस्कृत मानता था, वे यह कहते हैं।
    en: In the ninth book of the Bhagavata, King Rantideva receives food and water after forty-eight days without either. Guests arrive one after another, and he gives all the food away. He speaks these words as he gives the last of the water to a thirsty man whom society treated as an outcast.
reflection:
  hi: अगर न प्रमाणपत्र मिले, न तस्वीर खिंचे, न कोई जाने, तो तुम अपने कौन-से अच्छे काम जारी रखोगे?
  en: With no certificate, no photograph and nobody knowing, which of your good deeds would you keep doing?
practice:
  hi: आज मुझे अपने लिए मेहनत करने वाले किसी व्यक्ति को पानी पिलाना है।
  en: Today I will offer water to someone whose work makes my day easier.
homeTask:
  hi: घर पर सामान लाने या काम करने आए व्यक्ति को, किसी बड़े की मौजूदगी में, पानी पिलाओ।
  en: With an adult present, offer water to someone who comes to deliver or work at your home.
questions:
  - key: q1
    prompt:
      hi: प्रज्ञा प्रमाणपत्र के लिए प्याऊ पर आई थी। किस बात से पता चलता है कि उसका उद्देश्य बदल गया?
      en: Pradnya joined a water stall to earn a certificate. What shows that her motive has changed?
    options:
      - hi: तय किए गए बीसों दिन पूरे करना
        en: She completes all the required days
      - hi: रोज़ ठीक समय पर पहुँचना
        en: She arrives on time every day
      - hi: प्रमाणपत्र मिलने के बाद भी आना
        en: She returns after it is signed
      - hi: आवेदन में सेवा का ज़िक्र करना
        en: She lists it in her application
    correctIndex: 2
    explanation:
      hi: बाकी काम प्रमाणपत्र के लिए भी हो सकते थे। उसके बाद आने का कारण सिर्फ़ प्यासे लोग हैं।
      en: The rest could be done for the certificate. Once it is signed, the only reason left is the thirsty people.
  - key: q2
    prompt:
      hi: राजा रन्तिदेव सिद्धियों और मोक्ष की जगह क्या चाहते हैं?
      en: What does King Rantideva ask for in place of powers and liberation?
    options:
      - hi: प्राणियों की पीड़ा अपने ऊपर लेना
        en: To bear the pain of other beings
      - hi: कभी खाली न होने वाला अन्न का भंडार
        en: A store of grain that never empties
      - hi: सबसे बड़े दानी के रूप में यश
        en: Fame as the greatest of givers
      - hi: अपने वंश के लिए अटल राज्य
        en: A lasting kingdom for his heirs
    correctIndex: 0
    explanation:
      hi: वे चाहते हैं कि सबका दुख वे सह लें, ताकि बाकी प्राणी दुख से मुक्त हों।
      en: He wishes to take on their suffering so that they may be free of it.
  - key: q3
    prompt:
      hi: “न कामयेऽहं गतिमीश्वरात्” कहते समय रन्तिदेव क्या दे रहे हैं?
      en: What is Rantideva giving away when he says that he does not seek the highest state?
    options:
      - hi: अपना राजमुकुट
        en: His royal crown
      - hi: अपनी सबसे अच्छी गायें
        en: The finest of his cattle
      - hi: अपना बचा हुआ पानी
        en: The last of his water
      - hi: अपना आधा राज्य
        en: Half of his kingdom
    correctIndex: 2
    explanation:
      hi: भोजन बाँट देने के बाद उनके पास केवल पानी बचा था। वह भी उन्होंने एक प्यासे को दे दिया।
      en: With the food given away, only water remained, and he gave that to a thirsty man.
  - key: q4
    prompt:
      hi: तेज़ बारिश में डिलीवरी वाला भीगा हुआ, देर से पहुँचता है। कौन-सा व्यवहार उसकी तकलीफ़ को समझता है?
      en: A rider arrives late and soaked in a storm. Which response takes his hardship seriously?
    options:
      - hi: थोड़ी देर छत के नीचे रुकने को कहना
        en: Offering shelter for a few minutes
      - hi: सहानुभूति के लिए उसकी फ़ोटो डालना
        en: Posting his photograph for sympathy
      - hi: अगली बार तेज़ चलाने की सलाह देना
        en: Advising him to ride faster next time
      - hi: कुछ कहे बिना चुपचाप कम रेटिंग दे देना
        en: Quietly leaving him a lower rating
    correctIndex: 0
    explanation:
      hi: करुणा सामने वाले की असली ज़रूरत से शुरू होती है। इस समय उसे बारिश से बचाव चाहिए।
      en: Compassion starts from what the person needs, and right now that is shelter.
