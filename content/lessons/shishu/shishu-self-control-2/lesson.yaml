topicId: 6
order: 2
title:
  hi: बस दो जलेबी
  en: Just two jalebis
pictureDescription:
  hi: शादी के शामियाने में वीर हाथ उठाकर चाचाजी को और जलेबी के लिए मना कर रहा है।
  en: In a wedding tent, Veer raises his hand to say no to more jalebis from his uncle.
story:
  hi: |-
    जोधपुर में दीदी की शादी थी। जलेबियाँ आईं। गोल-गोल, गरम-गरम!

    वीर ने एक खाई। कुरकुर! दूसरी खाई। कुरकुर!

    चाचाजी पूरी थाली ले आए। “और लो!” जीभ बोली, हाँ, हाँ! पेट बोला, ना, ना! वीर को पिछली दावत का पेटदर्द याद आया।

    “बस, चाचाजी। दो बहुत हैं।”

    तभी ढोल बजा। ढम, ढमा, ढम! वीर ढोल वाले के थकने तक नाचा।
  en: |-
    At Didi’s wedding in Jodhpur, out came the jalebis. Round and round, hot and sweet!

    Veer ate one. Crunch! Veer ate two. Crunch!

    Uncle brought the whole plate. “Have more!” Yes, yes, said Veer’s tongue. No, no, said his tummy. He remembered his last tummy ache.

    “Two is enough, thank you.”

    Boom, boom went the drum. Veer danced until the drummer was tired.
verse:
  devanagari: अति सर्वत्र वर्जयेत् ।
  translit: ati sarvatra varjayet
  wordMeanings:
    - word: अति
      hi: अति, हद से ज़्यादा
      en: too much
    - word: सर्वत्र
      hi: हर जगह, हर बात में
      en: in everything
    - word: वर्जयेत्
      hi: छोड़ देनी चाहिए
      en: one should avoid
  meaning:
    hi: कोई भी काम हद से ज़्यादा नहीं करना चाहिए।
    en: Stay away from too much of anything.
  source:
    hi: चाणक्यनीति 3.12
    en: Chanakya Niti 3.12
  edition: Vriddha-chanakya-niti-darpana, the popular text in 17 chapters
practice:
  hi: आज मुझे थोड़ा मीठा खाकर खुद “बस” कहना है।
  en: Today I will have just a little treat and then say “enough”.
homeTask:
  hi: मिठाई या टीवी की हद पहले तय करो और वहीं खुद रुक जाओ।
  en: Agree on a limit for sweets or television, and stop there by yourself.
questions:
  - key: q1
    prompt:
      hi: वीर का पेट भर गया है, पर और जलेबियाँ आ गईं। वह क्या करे?
      en: Veer is full, but more jalebis arrive. What should he do?
    options:
      - hi: सारी की सारी खा ले
        en: Eat every one of them
        picture: eat-many-sweets
      - hi: छिपकर खा ले
        en: Eat them in secret
        picture: hide
      - hi: प्यार से मना करे
        en: Say no, thank you
        picture: refuse-sweets
    correctIndex: 2
    explanation:
      hi: पेट भरने पर रुक जाओ, तो पेट नहीं दुखता।
      en: Stopping when you are full saves you a tummy ache.
  - key: q2
    prompt:
      hi: “अति सर्वत्र वर्जयेत्।” इनमें अति कौन-सी है?
      en: “Ati sarvatra varjayet.” Which of these is ati, too much?
    options:
      - hi: एक लड्डू खाना
        en: One small laddu
        picture: eat-one-sweet
      - hi: ढेर सारी मिठाई खाना
        en: Heaps of sweets
        picture: eat-many-sweets
      - hi: जितनी भूख, उतना खाना
        en: One ordinary meal
        picture: eat
    correctIndex: 1
    explanation:
      hi: अति यानी हद से ज़्यादा। अच्छी चीज़ भी हद में ही अच्छी है।
      en: Ati means too much. Even a nice thing has a limit.
  - key: q3
    prompt:
      hi: बहुत देर टीवी देखकर आँखें थक गईं। अब क्या करना ठीक है?
      en: Your eyes are tired from too much television. What should you do?
    options:
      - hi: बाहर जाकर खेलना
        en: Go and play outside
        picture: cycle
      - hi: थोड़ा और देखना
        en: Watch a bit more
        picture: watch-tv
      - hi: फ़ोन देखना
        en: Look at a phone
        picture: play-phone
    correctIndex: 0
    explanation:
      hi: टीवी और फ़ोन से हटकर खेलने से आँखों को आराम मिलता है।
      en: Playing away from screens rests your eyes.
