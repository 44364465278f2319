topicId: 7
order: 1
title:
  hi: दादी की भी माँ
  en: Grandma’s mother too
pictureDescription:
  hi: खेत में सुकमती और दादी झुककर मिट्टी को प्रणाम कर रही हैं।
  en: In the field, Sukmati and her grandmother kneel to greet the soil.
story:
  hi: |-
    बस्तर में बुआई का दिन था। दादी ने झुककर मिट्टी छुई। “जोहार, माँ!”

    सुकमती हँसी। “मिट्टी भी कोई माँ है?”

    “अपना खाना देख। भात किसने दिया?” “धरती ने।” “साग?” “धरती ने।” “आम?” “धरती ने!”

    सुकमती चुप हो गई। उसने खेत में फेंकी अपनी पन्नी उठाई। फिर मिट्टी पर हाथ फेरा। “जोहार! तुम दादी की भी माँ, मेरी भी माँ।”
  en: |-
    It was sowing day in Bastar. Grandma touched the soil. “Johar, Mother!”

    Sukmati giggled. “How can mud be a mother?”

    “Look at your lunch. Who gave the rice?” “The earth.” “The greens?” “The earth.” “The mango?” “The earth!”

    Sukmati grew quiet. She picked up the wrapper she had dropped. Then she patted the soil. “Johar! You are Grandma’s mother, and mine too.”
verse:
  devanagari: माता भूमिः पुत्रो अहं पृथिव्याः ।
  translit: mātā bhūmiḥ putro ahaṃ pṛthivyāḥ
  wordMeanings:
    - word: माता
      hi: माँ
      en: mother
    - word: भूमिः
      hi: धरती
      en: the earth
    - word: पुत्रः
      hi: पुत्र, सन्तान
      en: son, child
    - word: अहम्
      hi: मैं
      en: I
    - word: पृथिव्याः
      hi: धरती की
      en: of the earth
  meaning:
    hi: धरती मेरी माँ है और मैं धरती की सन्तान हूँ।
    en: The earth is my mother, and I am her child.
  source:
    hi: अथर्ववेद 12.1.12 (भूमिसूक्त)
    en: Atharvaveda 12.1.12 (Bhumi Sukta)
  edition: Shaunaka recension; the Vedic reading पुत्रो अहं is kept, which popular quotations write as पुत्रोऽहं
practice:
  hi: आज मुझे धरती पर कूड़ा नहीं फेंकना है।
  en: Today I will not drop any litter on the earth.
homeTask:
  hi: खाते समय थाली की तीन चीज़ें बताओ जो धरती से मिली हैं।
  en: At a meal, name three things on your plate that came from the earth.
questions:
  - key: q1
    prompt:
      hi: सुकमती के खाने में भात और साग है। ये कहाँ उगते हैं?
      en: Sukmati has rice and greens for lunch. Where do they grow?
    options:
      - hi: दुकान में
        en: Inside a shop
        picture: shopkeeper
      - hi: डिब्बे में
        en: In a cardboard box
        picture: carton
      - hi: धरती पर
        en: On the earth
        picture: earth
    correctIndex: 2
    explanation:
      hi: अनाज और साग धरती की मिट्टी में उगते हैं।
      en: Grain and greens grow in the earth’s soil.
  - key: q2
    prompt:
      hi: “माता भूमिः” में किसे माँ कहा गया है?
      en: Who is called Mother in “Mata bhumih”?
    options:
      - hi: चाँद को
        en: The moon
        picture: moon
      - hi: धरती को
        en: The earth
        picture: earth
      - hi: पेड़ को
        en: The big tree
        picture: tree
    correctIndex: 1
    explanation:
      hi: भूमि यानी धरती। वह माँ की तरह हमें पालती है।
      en: Bhumi means the earth. She feeds us as a mother does.
  - key: q3
    prompt:
      hi: बाग़ में केला खाया। अब छिलके का क्या करें?
      en: You ate a banana in the park. What do you do with the peel?
    options:
      - hi: कूड़ेदान में डालना
        en: Put it in the dustbin
        picture: use-dustbin
      - hi: रास्ते में गिरा देना
        en: Drop it on the path
        picture: drop-litter
      - hi: फूलों में छिपा देना
        en: Hide it in the flowers
        picture: flowers
    correctIndex: 0
    explanation:
      hi: कूड़ा कूड़ेदान में जाए, तो बाग़ साफ़ रहता है।
      en: Putting rubbish in the bin keeps the park clean.
