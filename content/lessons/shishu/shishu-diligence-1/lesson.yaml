topicId: 5
order: 1
title:
  hi: रोज़ दो अक्षर
  en: Two letters a day
pictureDescription:
  hi: कयल पाटी के पास बैठकर स्लेट दिखा रही है और छत से टपकती बूँदें घड़ा भर रही हैं।
  en: Kayal shows her slate to Paati while drops from the roof fill a pot.
story:
  hi: |-
    “इतने सारे अक्षर! मुझसे नहीं होगा।” कयल ने स्लेट सरका दी।

    दादी को वह पाटी कहती थी। पाटी ने टपकती छत के नीचे रखा घड़ा दिखाया। टप, टप। “कल यह खाली था। अब झाँको।” घड़ा भरा था!

    कयल ने बस दो अक्षर लिखे। अगली शाम दो और। फिर दो और। टप, टप।

    पोंगल आया। कयल ने स्लेट पर अपना नाम लिखा, और उसके पास, पाटी।
  en: |-
    “So many letters! I can’t.” Kayal pushed her slate away.

    Paati, her grandmother, pointed to a pot under the dripping roof. Plip, plop. “Yesterday it was empty. Look now.” It was full!

    Kayal wrote just two letters. Next evening, two more. Then two more. Plip, plop.

    By Pongal, she could write her own name. Beside it she wrote, Paati.
verse:
  devanagari: जलबिन्दुनिपातेन क्रमशः पूर्यते घटः ।
  translit: jalabindunipātena kramaśaḥ pūryate ghaṭaḥ
  wordMeanings:
    - word: जलबिन्दुनिपातेन
      hi: पानी की बूँदों के गिरने से
      en: by drops of water falling
    - word: क्रमशः
      hi: धीरे-धीरे
      en: little by little
    - word: पूर्यते
      hi: भर जाता है
      en: gets filled
    - word: घटः
      hi: घड़ा
      en: a pot
  meaning:
    hi: बूँद-बूँद पानी गिरने से धीरे-धीरे घड़ा भर जाता है।
    en: Drop by drop, the pot fills up with water.
  source:
    hi: चाणक्यनीति 12.22
    en: Chanakya Niti 12.22
  edition: Chanakya-niti-darpana, the popular text in 17 chapters; the verse is also Hitopadesha 2.10
practice:
  hi: आज मुझे दो नए अक्षर या शब्द लिखने हैं।
  en: Today I will write two new letters or words.
homeTask:
  hi: दो नए अक्षर या शब्द लिखकर घर में दिखाओ।
  en: Write two new letters or words and show them at home.
questions:
  - key: q1
    prompt:
      hi: कयल की तरह तुम्हें बहुत सारे अक्षर सीखने हैं। कैसे सीखें?
      en: Like Kayal, you have many letters to learn. How will you learn them?
    options:
      - hi: दिन भर टीवी देखकर
        en: By watching television
        picture: watch-tv
      - hi: रोज़ थोड़ा लिखकर
        en: By writing daily
        picture: practise-writing
      - hi: बैठे-बैठे सोचकर
        en: By sitting and wishing
        picture: stay-seated
    correctIndex: 1
    explanation:
      hi: रोज़ थोड़ा-थोड़ा करने से बड़ा काम भी पूरा हो जाता है।
      en: A little every day finishes even a big job.
  - key: q2
    prompt:
      hi: “जलबिन्दुनिपातेन क्रमशः पूर्यते घटः।” घड़ा किससे भरता है?
      en: “Jala bindu nipatena kramashah puryate ghatah.” What fills the pot?
    options:
      - hi: बूँदों से
        en: Drops
        picture: drops
      - hi: पत्थरों से
        en: Stones
        picture: stones
      - hi: सिक्कों से
        en: Coins
        picture: coin
    correctIndex: 0
    explanation:
      hi: जलबिन्दु यानी पानी की बूँद। बूँद-बूँद से घड़ा भरता है।
      en: Jalabindu means a drop of water. Drop by drop, the pot fills.
  - key: q3
    prompt:
      hi: तुम्हें एक मोटी किताब पूरी करनी है। रोज़ क्या करना चाहिए?
      en: You want to finish a thick book. What should you do each day?
    options:
      - hi: बस बस्ते में रखना
        en: Just put it in your bag
        picture: pack-bag
      - hi: सिरहाने रखकर सोना
        en: Sleep with it under your pillow
        picture: sleep
      - hi: एक पन्ना पढ़ना
        en: Read one page
        picture: read
    correctIndex: 2
    explanation:
      hi: एक-एक पन्ना पढ़ते-पढ़ते पूरी किताब हो जाती है।
      en: Page by page, the whole book gets read.
