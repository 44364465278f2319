topicId: 5
order: 2
title:
  hi: मिर्च की पौध
  en: Chilli seedlings
pictureDescription:
  hi: खेत में नवीन अपने पिता के साथ मिर्च की पौध रोप रहा है।
  en: In the field, Naveen plants chilli seedlings with his father.
story:
  hi: |-
    नवीन के फ़ोन में रैंक का अनुमान लगाने वाले तीन ऐप थे। एक अच्छा बताता, तो पढ़ने की ज़रूरत नहीं लगती। दूसरा बुरा बताता, तो पढ़ने का फ़ायदा नहीं लगता। उसने अभ्यास परीक्षाओं में कठिन अध्याय छोड़ने शुरू कर दिए थे, ताकि अनुमान ऊँचा रहे।

    रविवार को पिताजी उसे गुंटूर के पास अपने खेत पर ले गए। पिछले साल बेमौसम बारिश ने सूखती मिर्च सड़ा दी थी। फिर भी वे हर पौधा बित्ते से नापकर लगा रहे थे। नवीन का लगाया टेढ़ा पौधा उन्होंने निकालकर दोबारा रोपा।

    “इस बार भाव मिलेगा?”

    “पता नहीं।”

    “तो इतनी बारीकी किसलिए? आपको डर नहीं लगता?”

    “लगता है। इसीलिए बीमा कराया है, नाली भी गहरी की है।” उन्होंने जड़ के पास मिट्टी दबाई। “बादल मेरी नहीं सुनता, मंडी भी नहीं। यह जड़ सुनती है।”

    उस रात नवीन ने तीनों ऐप हटाए और वही अध्याय खोला जिससे बचता आया था। अगली दो परीक्षाओं में उसके अंक गिरे, और कोचिंग ने उसे सबसे ऊपर वाले बैच से हटा दिया। वह अपनी गलतियाँ एक-एक करके सुधारता रहा।

    अप्रैल में परीक्षा देकर लौटा, तो आँगन में लाल मिर्च सूख रही थी। न भाव खुला था, न नतीजा। पिताजी ने पूछा, “कैसा रहा?” नवीन बोला, “कोई पौधा टेढ़ा नहीं छोड़ा।”
  en: |-
    Naveen had three rank predictors on his phone. When one was hopeful, studying seemed unnecessary. When another was gloomy, it seemed pointless. He had begun skipping hard chapters in practice tests to keep the predictions high.

    On Sunday his father took him to their field outside Guntur. Last year, untimely rain had rotted the chillies. Yet he was measuring the gap for every seedling with his hand. He pulled up one that Naveen had left crooked, and planted it again.

    “Will the price be good this time?”

    “No idea.”

    “Then why take such care? Aren’t you afraid?”

    “Of course. That’s why I bought insurance and deepened the drain.” He pressed down the soil. “The clouds don’t listen to me. Nor does the market. This root does.”

    That night Naveen deleted the predictors and opened the chapter he had been avoiding. His marks fell in the next two tests, and the coaching centre moved him out of its top batch. He went on correcting his mistakes, one by one.

    When he came home from the exam in April, red chillies were drying in the yard. Neither the price nor the result was known. “Well?” asked his father. Naveen said, “I left nothing crooked.”
verse:
  devanagari: |-
    कर्मण्येवाधिकारस्ते मा फलेषु कदाचन ।
    मा कर्मफलहेतुर्भूर्मा ते सङ्गोऽस्त्वकर्मणि ॥
  translit: |-
    karmaṇyevādhikāraste mā phaleṣu kadācana
    mā karmaphalaheturbhūrmā te saṅgo'stvakarmaṇi
  wordMeanings:
    - word: कर्मणि
      hi: कर्म में
      en: in action
    - word: एव
      hi: ही
      en: alone
    - word: अधिकारः
      hi: अधिकार
      en: rightful claim
    - word: ते
      hi: तुम्हारा
      en: your
    - word: मा
      hi: नहीं
      en: not
    - word: फलेषु
      hi: फलों में
      en: in the results
    - word: कदाचन
      hi: कभी भी
      en: ever
    - word: मा
      hi: मत
      en: do not
    - word: कर्मफलहेतुः
      hi: कर्म के फल को ही उद्देश्य बनाने वाले
      en: one whose motive is the result of action
    - word: भूः
      hi: बनो
      en: become
    - word: मा
      hi: न
      en: not
    - word: ते
      hi: तुम्हारी
      en: your
    - word: सङ्गः
      hi: आसक्ति
      en: attachment
    - word: अस्तु
      hi: हो
      en: let there be
    - word: अकर्मणि
      hi: कर्म न करने में
      en: to inaction
  meaning:
    hi: तुम्हारा अधिकार कर्म करने में ही है, उसके फलों में कभी नहीं। फल को ही अपने कर्म का उद्देश्य मत बनाओ, और कर्म न करने में भी तुम्हारी आसक्ति न हो।
    en: Your claim is to the work alone, never to its results. Do not make the result your motive, and do not become attached to doing nothing either.
  source:
    hi: भगवद्गीता 2.47
    en: Bhagavad Gita 2.47
  edition: Standard text of 700 verses, as in the BORI critical edition
  context:
    hi: गीता के दूसरे अध्याय में अर्जुन युद्ध के परिणाम की सोचकर शोक में हैं और कह चुके हैं कि वे नहीं लड़ेंगे। आत्मा का स्वरूप समझाने के बाद कृष्ण उन्हें कर्म करने की यह दृष्टि देते हैं। अगले ही श्लोक में वे सफलता और असफलता में समान रहने को योग कहते हैं।
    en: In the second chapter of the Gita, Arjuna, grieving over what the war will bring, has said that he will not fight. After teaching him about the self, Krishna gives him this way of approaching action. The very next verse defines yoga as evenness in success and failure.
reflection:
  hi: इस हफ़्ते तुम्हारा कितना समय काम में गया और कितना उसके नतीजे की कल्पना में? नतीजे के डर से तुम क्या टाल रहे हो?
  en: This week, how much time went into your work and how much into imagining its result? What are you avoiding for fear of the outcome?
practice:
  hi: आज मुझे अंकों का हिसाब लगाए बिना आधा घंटा उस अध्याय को देना है जो टलता आ रहा है।
  en: Today I will give half an hour to the chapter I keep avoiding, without calculating marks.
homeTask:
  hi: 'दो सूचियाँ बनाकर घर में दिखाओ: परीक्षा में क्या मेरे हाथ में है, और क्या नहीं।'
  en: 'Show your family two lists: what is in your hands in an exam, and what is not.'
questions:
  - key: q1
    prompt:
      hi: पौधा रोपते हुए किसान कहता है, “बादल मेरी नहीं सुनता, मंडी भी नहीं। यह जड़ सुनती है।” उसका आशय क्या है?
      en: Planting a seedling, a farmer says, “The clouds don’t listen to me. Nor does the market. This root does.” What does he mean?
    options:
      - hi: मेहनत से अच्छा भाव मिलना तय है
        en: Hard work guarantees a good price
      - hi: मौसम के लिए तैयारी करना बेकार है
        en: Preparing for weather is useless
      - hi: सब भाग्य से होता है, मेहनत से कुछ नहीं
        en: Luck alone decides everything
      - hi: ध्यान उस पर दो जो अपने हाथ में है
        en: Attend to what you can control
    correctIndex: 3
    explanation:
      hi: बारिश और भाव उसके बस में नहीं, पर रोपाई की सावधानी उसके बस में है।
      en: Rain and prices are beyond him, but the care he takes in planting is not.
  - key: q2
    prompt:
      hi: “कर्मण्येवाधिकारस्ते” के अनुसार हमारा अधिकार किस पर है?
      en: According to “karmaṇy evādhikāras te”, to what do we have a claim?
    options:
      - hi: कर्म के फल पर
        en: The action’s reward
      - hi: दूसरों की सराहना पर
        en: Others’ approval
      - hi: कर्म और फल, दोनों पर
        en: Both action and reward
      - hi: अपने कर्म पर
        en: Our own action
    correctIndex: 3
    explanation:
      hi: “कर्मणि एव”, यानी कर्म में ही। फल कई ऐसी बातों पर भी निर्भर है जो हमारे हाथ में नहीं।
      en: “Karmaṇi eva” means in action alone. Results also depend on things outside our control.
  - key: q3
    prompt:
      hi: “नतीजा मेरे हाथ में नहीं, तो पढ़ूँ ही क्यों?” गीता का कौन-सा अंश इस तर्क को सीधे काटता है?
      en: “The result is not in my hands, so why study?” Which teaching of the Gita directly answers this?
    options:
      - hi: फल पर तुम्हारा अधिकार नहीं
        en: You have no claim to results
      - hi: आत्मा कभी नहीं मरती
        en: The self never dies
      - hi: कर्म न करने में आसक्त मत हो
        en: Do not cling to inaction
      - hi: क्रोध से अविवेक पैदा होता है
        en: Anger leads to confusion
    correctIndex: 2
    explanation:
      hi: “मा ते सङ्गोऽस्त्वकर्मणि”। फल की आसक्ति छोड़ना काम छोड़ने का बहाना नहीं है।
      en: '“Mā te saṅgo ’stv akarmaṇi”: letting go of results is no excuse for giving up the work.'
  - key: q4
    prompt:
      hi: संगीत की चयन परीक्षा हफ़्ते भर बाद है। कौन-सा लक्ष्य पूरी तरह तुम्हारे अपने कर्म का है?
      en: Your music audition is a week away. Which goal concerns only your own action?
    options:
      - hi: निर्णायकों की पहली पसंद बनना
        en: Becoming the judges’ first choice
      - hi: रोज़ कठिन हिस्से का रियाज़ करना
        en: Practising the hard passage daily
      - hi: बाकी सब प्रतियोगियों से ज़्यादा अंक पाना
        en: Scoring above all the other singers
      - hi: सबसे ज़्यादा तालियाँ पाना
        en: Getting the loudest applause
    correctIndex: 1
    explanation:
      hi: रियाज़ तुम्हारे हाथ में है। बाकी तीनों दूसरों पर भी निर्भर हैं।
      en: Practice is in your hands. The other three also depend on other people.
