topicId: 7
order: 1
title:
  hi: इमली के मेहमान
  en: The tamarind’s guests
pictureDescription:
  hi: तेज़ धूप में सिद्धार्थ इमली के पेड़ की छाया में खड़ा है, जहाँ फलवाली मौसी और गिलहरी भी आराम कर रही हैं।
  en: Siddharth stands in the shade of a tamarind tree, where a fruit seller and a squirrel also shelter from the sun.
story:
  hi: |-
    नागपुर की दोपहर तवे जैसी तप रही थी। बस आने में देर थी, तो सिद्धार्थ इमली के नीचे खड़े-खड़े गिनने लगा। एक फलवाली मौसी, एक गिलहरी, दो गौरैयाँ और वह खुद।

    “सबके सिर पर छाया है, मौसी। पर पेड़ के सिर पर?” मौसी हँसीं, “उसके सिर पर धूप है, बेटा। और अपनी इमली भी वह खुद नहीं खाता।”

    सिद्धार्थ बस से जहाँ उतरा, वहाँ कोई पेड़ नहीं था। बस एक नन्हा पौधा मुरझा रहा था। घर पास था और बोतल में थोड़ा ठंडा पानी बचा था। उसने एक घूँट पिया और बाकी जड़ में डाल दिया। अगले दिन उसने दोस्तों की बारी बाँध दी।

    एक दोस्त बोला, “इसकी छाया आने तक तो हम स्कूल छोड़ चुके होंगे!” सिद्धार्थ ने कहा, “इमली लगाने वाले ने भी मुझे कहाँ देखा था?”
  en: |-
    The Nagpur afternoon was as hot as a griddle. The bus was late, so Siddharth counted everyone under the tamarind tree. One fruit seller, one squirrel, two sparrows and himself.

    “We all have shade, Mausi. But what does the tree have?” The fruit seller laughed. “It has the sun on its head. And it doesn’t even eat its own tamarinds.”

    At Siddharth’s stop there was no tree, only a drooping sapling. He was nearly home, with a little cold water left. He took one sip and gave the roots the rest. Next day, he got his friends to take turns.

    “We’ll have left school before this gives any shade!” said one. Siddharth shrugged. “Whoever planted the tamarind never met me either.”
verse:
  devanagari: |-
    छायामन्यस्य कुर्वन्ति तिष्ठन्ति स्वयमातपे ।
    फलान्यपि परार्थाय वृक्षाः सत्पुरुषा इव ॥
  translit: |-
    chāyāmanyasya kurvanti tiṣṭhanti svayamātape
    phalānyapi parārthāya vṛkṣāḥ satpuruṣā iva
  wordMeanings:
    - word: छायाम्
      hi: छाया
      en: shade
    - word: अन्यस्य
      hi: दूसरे के लिए
      en: for another
    - word: कुर्वन्ति
      hi: करते हैं
      en: they make
    - word: तिष्ठन्ति
      hi: खड़े रहते हैं
      en: they stand
    - word: स्वयम्
      hi: स्वयं
      en: themselves
    - word: आतपे
      hi: धूप में
      en: in the hot sun
    - word: फलानि
      hi: फल
      en: fruits
    - word: अपि
      hi: भी
      en: too
    - word: परार्थाय
      hi: दूसरों के लिए
      en: for the sake of others
    - word: वृक्षाः
      hi: पेड़
      en: trees
    - word: सत्पुरुषाः
      hi: सज्जन
      en: good people
    - word: इव
      hi: के समान
      en: like
  meaning:
    hi: पेड़ स्वयं धूप में खड़े रहते हैं और दूसरों को छाया देते हैं। उनके फल भी दूसरों के लिए होते हैं। पेड़ सज्जनों के समान हैं।
    en: Trees stand in the hot sun themselves and give shade to others. Their fruits, too, are for others. Trees are like good people.
  source:
    hi: पारम्परिक सुभाषित (सुभाषितरत्नभाण्डागार, वृक्षान्योक्तयः 4)
    en: Traditional subhashita (Subhashita-ratna-bhandagara, Vrikshanyoktayah 4)
  edition: Subhashita-ratna-bhandagara, numbered within each section; the e-text does not name its printed edition
practice:
  hi: आज मुझे किसी प्यासे पौधे या पेड़ को पानी देना है।
  en: Today I will water a thirsty plant or tree.
homeTask:
  hi: घर के पास किसी पौधे को पानी दो और बताओ कि वह किस-किस के काम आता है।
  en: Water a plant near your home, and say who it is useful to.
questions:
  - key: q1
    prompt:
      hi: सिद्धार्थ के पास थोड़ा पानी बचा है। वह उसका क्या करे कि आगे चलकर दूसरों को छाया मिले?
      en: Siddharth has some spare water. How can he use it so that others will have shade one day?
    options:
      - hi: फलवाली मौसी को दे दे
        en: Give it to the fruit seller
      - hi: मुरझाते पौधे को दे दे
        en: Give it to a sapling
      - hi: प्यासी गौरैयों के लिए रख दे
        en: Leave it for the sparrows
      - hi: अपने सिर पर डाल ले
        en: Pour it over his head
    correctIndex: 1
    explanation:
      hi: आज सींचा हुआ पौधा कल पेड़ बनकर दूसरों को छाया देगा।
      en: A sapling watered today grows into a tree that shades others.
  - key: q2
    prompt:
      hi: “वृक्षाः सत्पुरुषा इव” में पेड़ों को किनके जैसा कहा गया है?
      en: In “vṛkṣāḥ satpuruṣā iva”, what are trees compared to?
    options:
      - hi: वीर सैनिकों जैसा
        en: Brave soldiers
      - hi: धनी राजाओं जैसा
        en: Wealthy kings
      - hi: भले लोगों जैसा
        en: Good people
      - hi: ऊँचे पर्वतों जैसा
        en: Tall mountains
    correctIndex: 2
    explanation:
      hi: भले लोगों की तरह पेड़ भी खुद कष्ट सहकर दूसरों को सुख देते हैं।
      en: Like good people, trees bear hardship themselves and give comfort to others.
  - key: q3
    prompt:
      hi: पेड़ “तिष्ठन्ति स्वयमातपे”। यानी वे खुद कहाँ खड़े रहते हैं?
      en: Trees “tiṣṭhanti svayamātape”. Where do they themselves stand?
    options:
      - hi: धूप में
        en: In the sun
      - hi: छाया में
        en: In the shade
      - hi: पानी में
        en: In the water
      - hi: आँधी में
        en: In the storm
    correctIndex: 0
    explanation:
      hi: आतप यानी धूप। पेड़ धूप सहते हैं और छाया देते हैं।
      en: Ātapa is the sun’s heat. Trees bear it and give shade.
  - key: q4
    prompt:
      hi: दादी आम का पौधा लगा रही हैं, जिसके फल शायद दूसरे ही खाएँगे। यह क्या दिखाता है?
      en: Grandmother plants a mango tree whose fruit others will probably eat. What does this show?
    options:
      - hi: फलों का लालच
        en: Greed for fruit
      - hi: समय की बरबादी
        en: A waste of time
      - hi: नाम कमाने की चाह
        en: A wish for fame
      - hi: दूसरों की परवाह
        en: Care for others
    correctIndex: 3
    explanation:
      hi: पेड़ की तरह वे भी अपनी मेहनत का फल दूसरों को दे रही हैं।
      en: Like a tree, she is giving the fruit of her work to others.
