topicId: 2
order: 1
title:
  hi: चींटियों का घर
  en: The ants’ house
pictureDescription:
  hi: सुकरा हाथ बढ़ाकर मंगल को चींटियों की बाँबी में पानी डालने से रोक रहा है।
  en: Sukra holds out his hand to stop Mangal from pouring water into an anthill.
story:
  hi: |-
    “चल, बाढ़ लाते हैं!” मंगल पानी की बाल्टी उठा लाया। राँची के पास उनके गाँव में, खेत के किनारे चींटियों की बाँबी थी। सुकरा भी तमाशा देखने दौड़ा।

    कुछ बूँदें छलकीं और चींटियाँ सफ़ेद अंडे उठाकर भागने लगीं। सुकरा ठिठक गया। पिछली बरसात में उसके घर में भी पानी घुसा था। आधी रात को वह अपनी किताबें सीने से लगाए ठीक ऐसे ही भागा था।

    “रुक, मंगल! इनके बच्चे अंदर हैं।” मंगल हँसा, “चींटियाँ ही तो हैं!” सुकरा बाँबी के पास से नहीं हटा। “उस रात हम भी ऊपर से इतने ही छोटे दिखे होंगे।”

    मंगल ने बाल्टी पटकी और मुँह फुलाकर चला गया। उस शाम सुकरा के साथ कोई नहीं खेला। वह घुटनों के बल बैठा देखता रहा, जब तक आखिरी अंडा घर के भीतर नहीं पहुँच गया।
  en: |-
    “Let’s make a flood!” Mangal came lugging a bucket of water. There was an anthill beside the fields in their village near Ranchi. Sukra ran over to watch the fun.

    A few drops splashed down, and the ants rushed out carrying white eggs. Sukra froze. Last monsoon, water had come into his house too. He had run just like that, at midnight, hugging his books.

    “Stop, Mangal! Their babies are inside.” Mangal laughed. “They’re only ants!” Sukra did not move from the anthill. “From up above, we must have looked just as small that night.”

    Mangal thumped the bucket down and stalked off. Nobody played with Sukra that evening. He knelt and watched until the very last egg had been carried home.
verse:
  devanagari: आत्मवत् सततं पश्येदपि कीटपिपीलिकम् ।
  translit: ātmavat satataṃ paśyedapi kīṭapipīlikam
  wordMeanings:
    - word: आत्मवत्
      hi: अपने जैसा
      en: as oneself
    - word: सततम्
      hi: हमेशा
      en: always
    - word: पश्येत्
      hi: देखना चाहिए
      en: one should see
    - word: अपि
      hi: भी
      en: even
    - word: कीट-पिपीलिकम्
      hi: कीड़ों और चींटियों को
      en: insects and ants
  meaning:
    hi: कीड़ों और चींटियों को भी हमेशा अपने जैसा समझना चाहिए।
    en: Always look on even insects and ants as you would on yourself.
  source:
    hi: अष्टाङ्गहृदय, सूत्रस्थान 2.23
    en: Ashtanga Hridaya, Sutrasthana 2.23
  edition: GRETIL e-text numbering; adhyaya.verse, second half
practice:
  hi: आज मुझे देखकर चलना है, ताकि किसी नन्हे जीव को चोट न लगे।
  en: Today I will watch my step so that no tiny creature gets hurt.
homeTask:
  hi: किसी बड़े के साथ पाँच मिनट चींटियों को बिना छेड़े देखो और बताओ कि वे क्या कर रही थीं।
  en: Watch some ants with an adult for five minutes without disturbing them, and say what they were doing.
questions:
  - key: q1
    prompt:
      hi: सुकरा के घर में कभी बाढ़ का पानी घुसा था। वह दोस्त को चींटियों के घर में पानी डालने से क्यों रोकता है?
      en: Sukra’s own home was once flooded. Why does he stop a friend from flooding an anthill?
    options:
      - hi: उसे बाल्टी अपने लिए चाहिए
        en: He wants the bucket for himself
      - hi: वह चींटियों का दुख समझता है
        en: He knows how the ants feel
      - hi: वह चींटियों को डिब्बे में पालना चाहता है
        en: He wants to keep them in a box
      - hi: वह खुद पानी डालना चाहता है
        en: He wants to pour it himself
    correctIndex: 1
    explanation:
      hi: बाढ़ में उसे भी घर छोड़कर भागना पड़ा था, इसलिए उसने चींटियों का डर समझा।
      en: He too had fled from the water, so he understood their trouble.
  - key: q2
    prompt:
      hi: “आत्मवत् सततं पश्येत्” के अनुसार छोटे जीवों को कैसे देखना चाहिए?
      en: By “ātmavat satataṃ paśyet”, how should we look on small creatures?
    options:
      - hi: अपने जैसा
        en: As our equals
      - hi: अपने से कमज़ोर
        en: As weaker than us
      - hi: अपने काम का
        en: As useful to us
      - hi: अपने से अलग
        en: As different from us
    correctIndex: 0
    explanation:
      hi: आत्मवत् यानी अपने जैसा। उन्हें भी अपनी जान प्यारी है।
      en: Ātmavat means like oneself. Their lives matter to them as ours do to us.
  - key: q3
    prompt:
      hi: “कीटपिपीलिकम्” में किन जीवों की बात है?
      en: Which creatures does “kīṭapipīlikam” name?
    options:
      - hi: तोते और कबूतर
        en: Parrots and pigeons
      - hi: मछलियाँ और मेंढक
        en: Fish and frogs
      - hi: चूहे और गिलहरियाँ
        en: Mice and squirrels
      - hi: कीड़े और चींटियाँ
        en: Insects and ants
    correctIndex: 3
    explanation:
      hi: कीट यानी कीड़ा और पिपीलिका यानी चींटी।
      en: Kīṭa is an insect and pipīlikā is an ant.
  - key: q4
    prompt:
      hi: एक तितली कक्षा की बंद खिड़की से टकरा रही है। सबसे दयालु काम क्या है?
      en: A butterfly is beating against a closed classroom window. What is kindest?
    options:
      - hi: पंख पकड़कर बाहर ले जाना
        en: Carry it out by its wings
      - hi: डिब्बे में सँभालकर रखना
        en: Keep it safe in a box
      - hi: खिड़की खोलकर हट जाना
        en: Open it and step back
      - hi: कॉपी से मारकर भगाना
        en: Swat it away with a book
    correctIndex: 2
    explanation:
      hi: तितली के पंख नाज़ुक होते हैं। रास्ता मिले तो वह खुद उड़ जाएगी।
      en: Its wings are delicate. Given a way out, it will fly off by itself.
