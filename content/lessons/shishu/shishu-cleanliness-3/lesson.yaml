topicId: 4
order: 3
title:
  hi: बस साफ़, ड्राइवर मैला
  en: Clean bus, dusty driver
pictureDescription:
  hi: धूल में सना साइरस अपनी चमकती बस लिए है और दादाजी तौलिया दे रहे हैं।
  en: Dusty Cyrus holds his shining toy bus while Grandpa offers a towel.
story:
  hi: |-
    साइरस रोज़ अपनी खिलौना बस चमकाता। घिस, घिस, चम, चम! पर नहाने का नाम सुनते ही भाग जाता।

    दादाजी ने पूछा, “यह बस किसे ले जाती है?”

    “पूरी मुंबई को!”

    “और ड्राइवर बीमार पड़ गया तो? उसका ध्यान कौन रखेगा?”

    साइरस ने अपने मैले घुटने देखे। खुजली भी हो रही थी।

    “पों, पों! अगला स्टॉप, बाल्टी और साबुन!”
  en: |-
    Every day Cyrus polished his toy bus. Rub, rub, shine! But at bath time, he ran away.

    “Who rides this bus?” asked Grandpa.

    “All of Mumbai!”

    “And what if the driver falls ill? Who looks after him?”

    Cyrus looked at his dusty knees. They were rather itchy, too.

    “Beep, beep! Next stop, bucket and soap!”
verse:
  devanagari: शरीरमाद्यं खलु धर्मसाधनम् ।
  translit: śarīramādyaṃ khalu dharmasādhanam
  wordMeanings:
    - word: शरीरम्
      hi: शरीर
      en: the body
    - word: आद्यम्
      hi: सबसे पहला
      en: the first
    - word: खलु
      hi: सचमुच
      en: truly
    - word: धर्मसाधनम्
      hi: अच्छे काम करने का साधन
      en: means of doing good
  meaning:
    hi: अच्छे काम करने में सबसे पहले हमारा शरीर ही काम आता है।
    en: Our body is the very first thing we need for doing good.
  source:
    hi: कालिदास, कुमारसम्भव 5.33
    en: Kalidasa, Kumarasambhava 5.33
  edition: GRETIL e-text numbering; sarga.verse, last pada
practice:
  hi: आज मुझे बिना टाले, अच्छे से नहाना है।
  en: Today I will have my bath without a fuss.
homeTask:
  hi: एक बार कहने पर नहाने जाओ और साफ़ कपड़े पहनो।
  en: Go for your bath the first time you are asked, and put on clean clothes.
questions:
  - key: q1
    prompt:
      hi: साइरस की तरह तुम्हारे हाथ-पैर धूल में सने हैं। क्या करना ठीक है?
      en: Like Cyrus, you are covered in dust. What should you do?
    options:
      - hi: ऐसे ही सो जाना
        en: Go straight to bed
        picture: sleep
      - hi: कहीं छिप जाना
        en: Hide somewhere
        picture: hide
      - hi: अच्छे से नहाना
        en: Have a good bath
        picture: bathe
    correctIndex: 2
    explanation:
      hi: नहाने से धूल और पसीना धुल जाते हैं।
      en: A bath washes off dust and sweat.
  - key: q2
    prompt:
      hi: “शरीरमाद्यं खलु धर्मसाधनम्।” अच्छे कामों के लिए सबसे पहले क्या चाहिए?
      en: “Shariram adyam khalu dharma sadhanam.” What do we need first for doing good?
    options:
      - hi: अपना शरीर
        en: Our body
        picture: one-child
      - hi: ढेर सारे पैसे
        en: Lots of money
        picture: coin
      - hi: नए कपड़े
        en: New clothes
        picture: clothes
    correctIndex: 0
    explanation:
      hi: हर अच्छा काम शरीर से होता है, इसलिए उसका ध्यान रखो।
      en: We do every good deed with our body, so we look after it.
  - key: q3
    prompt:
      hi: शरीर को ताकतवर बनाने के लिए रोज़ क्या खाना अच्छा है?
      en: What is good to eat every day for a strong body?
    options:
      - hi: थाली भर मीठे लड्डू
        en: A whole plate of laddus
        picture: laddus
      - hi: दाल, रोटी, सब्ज़ी
        en: Dal, roti and greens
        picture: meal
      - hi: सिर्फ़ आम
        en: Nothing but mangoes
        picture: mango
    correctIndex: 1
    explanation:
      hi: तरह-तरह का सादा खाना शरीर को ताकत देता है।
      en: A mix of simple foods makes the body strong.
