topicId: 6
order: 3
title:
  hi: मेरी फिरकी
  en: My pinwheel
pictureDescription:
  hi: मेले में लिप्सा अपनी फिरकी घुमाकर हँस रही है और बापा साथ चल रहे हैं।
  en: At the fair, Lipsa laughs with her pinwheel as Bapa walks beside her.
story:
  hi: |-
    कटक में बाली जात्रा का मेला लगा। लिप्सा बोली, “मुझे गेंद चाहिए! वह बड़ी बस चाहिए! वह भी, वह भी!”

    बापा बोले, “कोई एक।”

    लिप्सा ने फिरकी चुनी। पर आँखें बड़ी बस पर अटकी रहीं। तभी नदी से हवा आई। फिर्र!

    लिप्सा ने दुकान से मुँह मोड़ा और बापा के साथ दौड़ी। फिर्र, फिर्र! सारे रंग घुल गए।

    “बापा, देखो! मेरे हाथ में पूरा मेला घूम रहा है!”
  en: |-
    At the fair in Cuttack, Lipsa wanted everything. “That ball! That bus! That too, that too!”

    “Just one,” said Bapa.

    Lipsa chose a pinwheel. But her eyes kept going back to the bus. Then a breeze blew from the river. Whirr!

    She turned from the stall and ran along with Bapa. Whirr, whirr! All the colours melted together.

    “Look, Bapa! The whole fair is spinning in my hand!”
verse:
  devanagari: सन्तोषः परमं सुखम् ।
  translit: santoṣaḥ paramaṃ sukham
  wordMeanings:
    - word: सन्तोषः
      hi: सन्तोष, जो है उसमें खुश रहना
      en: being happy with what you have
    - word: परमम्
      hi: सबसे बड़ा
      en: the greatest
    - word: सुखम्
      hi: सुख
      en: joy
  meaning:
    hi: जो हमारे पास है, उसमें खुश रहना सबसे बड़ा सुख है।
    en: Being happy with what we have is the greatest joy.
  source:
    hi: महाभारत, वनपर्व 2.44
    en: Mahabharata, Vana Parva 2.44
  edition: BORI critical edition, where this book is called Aranyaka Parva
practice:
  hi: आज मुझे अपने पुराने खिलौने से खुश होकर खेलना है।
  en: Today I will enjoy a toy that I already have.
homeTask:
  hi: एक पुराना खिलौना निकालो और उससे नया खेल बनाओ।
  en: Take out an old toy and make up a new game with it.
questions:
  - key: q1
    prompt:
      hi: लिप्सा ने मेले में हवा से घूमने वाला खिलौना चुना। कौन-सा?
      en: At the fair, Lipsa chose a toy that spins in the wind. Which one?
    options:
      - hi: फिरकी
        en: A pinwheel
        picture: pinwheel
      - hi: खिलौना बस
        en: A toy bus
        picture: toy-bus
      - hi: गेंद
        en: A ball
        picture: ball
    correctIndex: 0
    explanation:
      hi: एक फिरकी से ही लिप्सा को पूरे मेले की खुशी मिल गई।
      en: One pinwheel gave Lipsa all the fun of the fair.
  - key: q2
    prompt:
      hi: “सन्तोषः परमं सुखम्।” संतोष किसमें है?
      en: “Santoshah paramam sukham.” Who has santosha?
    options:
      - hi: जो और चीज़ों की ज़िद करे
        en: One who demands more
        picture: demand-toy
      - hi: जो अपनी चीज़ में खुश है
        en: One who enjoys his toy
        picture: enjoy-toy
      - hi: जो दूसरे की चीज़ छीने
        en: One who grabs from others
        picture: snatch-toy
    correctIndex: 1
    explanation:
      hi: जो हमारे पास है, उसमें खुश रहना संतोष है।
      en: Santosha is being happy with what we have.
  - key: q3
    prompt:
      hi: दोस्त के पास नया खिलौना है, तुम्हारे पास पुराना। क्या करना ठीक है?
      en: Your friend has a new toy. Yours is old. What should you do?
    options:
      - hi: नए खिलौने की ज़िद करना
        en: Demand a new toy
        picture: demand-toy
      - hi: अपना खिलौना तोड़ देना
        en: Break your old toy
        picture: kick-blocks
      - hi: अपने खिलौने से खेलना
        en: Enjoy the toy you have
        picture: enjoy-toy
    correctIndex: 2
    explanation:
      hi: खेल का मज़ा पुराने खिलौने में भी है।
      en: An old toy can be just as much fun.
