topicId: 8
order: 1
title:
  hi: दरी पर जगह
  en: Room on the mat
pictureDescription:
  hi: ईशान और मावी एक दरी पर बैठकर अपना खाना बाँट रहे हैं।
  en: Ishaan and Mawii sit on one mat and share their lunch.
story:
  hi: |-
    मावी मिज़ोरम से पुणे आई थी। खाने की घंटी बजी। टन, टन! सब दरियाँ भरी थीं।

    ईशान पैर फैलाए बैठा था। उसने मावी को देखा। थोड़ा खिसका। थोड़ा और खिसका। जगह बन गई!

    इधर से पोहा गया, उधर से भात आया।

    “मेरी दादी भी डिब्बा ऊपर तक भरती हैं,” मावी हँसी।

    “मेरी भी! कहीं हमारी दादियाँ बहनें तो नहीं?”
  en: |-
    Mawii had come to Pune from Mizoram. Ding, ding, lunchtime! Every mat was full.

    Ishaan had his legs stretched out. He saw Mawii. He shuffled a little. He shuffled some more. There was room!

    Poha went this way. Rice came that way.

    “My granny fills my box right to the top too,” laughed Mawii.

    “So does mine! Could our grannies be sisters?”
verse:
  devanagari: वसुधैव कुटुम्बकम् ।
  translit: vasudhaiva kuṭumbakam
  wordMeanings:
    - word: वसुधा
      hi: सारी धरती
      en: the whole earth
    - word: एव
      hi: ही
      en: itself
    - word: कुटुम्बकम्
      hi: परिवार
      en: a family
  meaning:
    hi: सारी धरती ही एक परिवार है।
    en: The whole earth is one family.
  source:
    hi: महोपनिषद् 6.71
    en: Maha Upanishad 6.71
  edition: Adhyaya.verse numbering of the text in six chapters; the phrase is also in Hitopadesha 1.71 and Panchatantra 5.37
practice:
  hi: आज मुझे किसी को अपने पास बैठने की जगह देनी है।
  en: Today I will make room for someone to sit with me.
homeTask:
  hi: किसी दूसरी भाषा में “दोस्त” कहना सीखो और घर पर सुनाओ।
  en: Learn the word for “friend” in another language and say it at home.
questions:
  - key: q1
    prompt:
      hi: नई लड़की मावी खाने के समय अकेली है। तुम्हें क्या करना चाहिए?
      en: Mawii, the new girl, is alone at lunch. What should you do?
    options:
      - hi: अकेले खाते रहना
        en: Eat by yourself
        picture: eat
      - hi: पुराने दोस्त से बतियाना
        en: Chat with an old friend
        picture: chat
      - hi: मिल-बाँटकर खाना
        en: Share lunch with her
        picture: share-food
    correctIndex: 2
    explanation:
      hi: साथ खाने से नया बच्चा भी अपना हो जाता है।
      en: Eating together helps a new child feel at home.
  - key: q2
    prompt:
      hi: “वसुधैव कुटुम्बकम्।” हमारे बड़े परिवार में कौन है?
      en: “Vasudhaiva kutumbakam.” Who is in our big family?
    options:
      - hi: सब लोग
        en: Everyone
        picture: everyone
      - hi: सिर्फ़ माता-पिता
        en: Only our parents
        picture: parents
      - hi: सिर्फ़ दोस्त
        en: Only our friends
        picture: two-friends
    correctIndex: 0
    explanation:
      hi: इसका अर्थ है, सारी धरती एक परिवार है।
      en: It means that the whole earth is one family.
  - key: q3
    prompt:
      hi: तुम्हारे पास छाता है। कक्षा का नया बच्चा भीग रहा है। क्या करना ठीक है?
      en: You have an umbrella. A new classmate is getting wet. What should you do?
    options:
      - hi: अकेले छाता लगाना
        en: Keep it to yourself
        picture: keep-umbrella
      - hi: उसे छाते में बुला लेना
        en: Share your umbrella
        picture: share-umbrella
      - hi: दौड़कर घर जाना
        en: Run off home
        picture: run-away
    correctIndex: 1
    explanation:
      hi: नया बच्चा भी हमारे बड़े परिवार का है।
      en: A new child is part of our big family too.
