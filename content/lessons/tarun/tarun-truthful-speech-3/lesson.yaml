topicId: 1
order: 3
title:
  hi: सुनहरा होर्डिंग
  en: The golden hoarding
pictureDescription:
  hi: सुनहरे होर्डिंग के नीचे साई तेजा कोचिंग वाले का दिया लैपटॉप लेने से मना कर रहा है।
  en: Under a golden hoarding, Sai Teja declines the laptop that a coaching manager holds out.
story:
  hi: |-
    बोर्ड के नतीजे के अगले ही दिन एक आदमी साई तेजा के घर आया। वह हैदराबाद की एक बड़ी कोचिंग का मैनेजर था। “बस एक फ़ोटो और एक दस्तख़त, कि तुम हमारे छात्र थे। बदले में नया लैपटॉप। कल आ जाना।”

    साई तेजा ने दो साल सरकारी पुस्तकालय में पढ़ाई की थी। कॉलेज के लिए लैपटॉप चाहिए था, और अम्मा की सिलाई से वह आने वाला नहीं था। रात भर वह ख़ुद को समझाता रहा। अंक तो असली हैं। किसी का क्या जाएगा?

    सुबह वह कोचिंग के बाहर खड़ा था। सुनहरे होर्डिंग पर एक घेरा खाली छोड़ा गया था। पास ही एक ऑटो वाला अपनी बेटी को तस्वीरें दिखा रहा था। “देख, ये सब यहीं पढ़े हैं। फ़ीस की चिंता मत कर, ऑटो पर कर्ज़ मिल जाएगा।”

    मैनेजर लैपटॉप लिए बाहर ही आ गया। साई तेजा ने उसे जी भरकर देखा। फिर बोला, “मैं यहाँ नहीं पढ़ा, सर। मैं दस्तख़त नहीं कर सकता।” जाते-जाते उसने ऑटो वाले से कहा, “अंकल, फ़ीस भरने से पहले यहाँ पढ़े किसी बच्चे से मिल लीजिए।”

    हफ़्ते भर में उस घेरे में दूसरा चेहरा लग गया। साई तेजा अब कॉलेज की लैब में कंप्यूटर खाली होने का इंतज़ार करता है। उसकी बस रोज़ उसी होर्डिंग के नीचे से गुज़रती है।
  en: |-
    The day after the board results, the manager of a big Hyderabad coaching centre came to Sai Teja’s door. “One photograph and one signature, saying you were our student. In return, a new laptop. Come tomorrow.”

    Sai Teja had studied for two years in the public library. He needed a laptop for college, and his mother’s tailoring would never pay for one. All night he argued with himself. The marks were real. Who would lose anything?

    In the morning he stood outside the centre. One circle on the golden hoarding had been left empty. Nearby, an auto driver was showing his daughter the faces. “See, they all studied here. Don’t worry about the fees. I can borrow against the auto.”

    The manager came out carrying the laptop. Sai Teja took a good long look at it. Then he said, “I didn’t study here, sir. I can’t sign.” On his way past the driver, he stopped. “Uncle, before you pay, talk to someone who really studied here.”

    Within a week, another face filled the circle. These days Sai Teja waits for a free computer in the college lab. His bus passes under that hoarding every morning.
verse:
  devanagari: |-
    हिरण्मयेन पात्रेण सत्यस्यापिहितं मुखम् ।
    तत्त्वं पूषन्नपावृणु सत्यधर्माय दृष्टये ॥
  translit: |-
    hiraṇmayena pātreṇa satyasyāpihitaṃ mukham
    tattvaṃ pūṣannapāvṛṇu satyadharmāya dṛṣṭaye
  wordMeanings:
    - word: हिरण्मयेन
      hi: सुनहरे, चमकीले
      en: golden
    - word: पात्रेण
      hi: पात्र (ढक्कन) से
      en: by a vessel, a lid
    - word: सत्यस्य
      hi: सत्य का
      en: of truth
    - word: अपिहितम्
      hi: ढका हुआ है
      en: is covered
    - word: मुखम्
      hi: मुख
      en: the face
    - word: तत्
      hi: उसे
      en: that
    - word: त्वम्
      hi: तुम
      en: you
    - word: पूषन्
      hi: हे पूषा, पोषण करने वाले सूर्य
      en: O Pushan, the nourishing sun
    - word: अपावृणु
      hi: खोल दो
      en: uncover
    - word: सत्यधर्माय
      hi: सत्य जिसका धर्म है, ऐसे मेरे लिए
      en: for me, whose dharma is truth
    - word: दृष्टये
      hi: दर्शन के लिए
      en: for seeing
  meaning:
    hi: सत्य का मुख सुनहरे पात्र से ढका हुआ है। हे पूषा, तुम वह आवरण हटा दो, ताकि सत्य को अपना धर्म मानने वाले मुझको उसका दर्शन हो सके।
    en: The face of truth is covered by a golden lid. O Pushan, draw it aside, so that I, who am devoted to truth, may see.
  source:
    hi: ईशावास्य उपनिषद् 15
    en: Isha Upanishad 15
  edition: Kanva recension in 18 mantras (Advaita Sharada)
  context:
    hi: ईशावास्य उपनिषद् शुक्ल यजुर्वेद की काण्व संहिता का चालीसवाँ अध्याय है। उपनिषद् की अंतिम प्रार्थनाएँ इस मंत्र से शुरू होती हैं। पूषा सूर्य का नाम है, और परंपरा में सुनहरा पात्र सूर्य का चमकता मंडल माना गया है, जिसके पीछे परम सत्य है। उसे सांसारिक चमक-दमक से जोड़ना इस रूपक का विस्तार है।
    en: The Isha Upanishad is the fortieth chapter of the White Yajurveda in its Kanva recension, and this mantra opens its closing prayers. Pushan is a name of the sun. Tradition reads the golden lid as the sun’s dazzling disc, behind which lies the highest truth. Applying it to worldly glitter is an extension of that image.
reflection:
  hi: किस फ़ायदे की चमक में तुम अपने से कहते हो, “किसी का क्या जाएगा?” सचमुच किसका जाता है?
  en: Which reward makes you tell yourself, “Who would lose anything?” Who actually would?
practice:
  hi: आज मुझे किसी एक चमकदार दावे पर भरोसा करने से पहले उसका प्रमाण खोजना है।
  en: Today I will look for the evidence behind one glittering claim before I believe it.
homeTask:
  hi: कोई विज्ञापन चुनो और परिवार को दिखाओ कि वह क्या बताता है और क्या छिपाता है।
  en: Pick an advertisement and show your family what it says and what it leaves out.
questions:
  - key: q1
    prompt:
      hi: एक टॉपर उस कोचिंग के विज्ञापन में आता है जहाँ वह पढ़ा ही नहीं। अंक असली हैं, तो धोखा कहाँ है?
      en: A topper advertises a coaching centre he never attended. His marks are real, so where is the deception?
    options:
      - hi: उसे फ़ोटो के बदले इनाम मिला है
        en: He was rewarded for the photograph
      - hi: दूसरे टॉपरों को उसमें जगह नहीं मिली
        en: Other toppers were left out
      - hi: उसके अंक सबके सामने छापे गए हैं
        en: His marks were made public
      - hi: लोग उसके अंकों का श्रेय कोचिंग को देंगे
        en: People will credit the centre for them
    correctIndex: 3
    explanation:
      hi: सच्चे अंकों से झूठा निष्कर्ष निकलवाया जा रहा है, और परिवार उसी के भरोसे फ़ीस भरेंगे।
      en: True marks are being used to suggest something false, and families will pay fees on that belief.
  - key: q2
    prompt:
      hi: ईशावास्य उपनिषद् के अनुसार सत्य का मुख किससे ढका है?
      en: According to the Isha Upanishad, what covers the face of truth?
    options:
      - hi: सुनहरे पात्र से
        en: A golden lid
      - hi: घने काले बादल से
        en: A dark cloud
      - hi: धूल भरे दर्पण से
        en: A dusty mirror
      - hi: रेशमी परदे से
        en: A silken curtain
    correctIndex: 0
    explanation:
      hi: “हिरण्मयेन पात्रेण”। यहाँ सत्य को अँधेरा नहीं, चमक छिपाती है।
      en: '“Hiraṇmayena pātreṇa”: here it is brilliance, not darkness, that hides the truth.'
  - key: q3
    prompt:
      hi: “तत्त्वं पूषन्नपावृणु” में साधक पूषा से क्या माँगता है?
      en: In “tat tvaṃ pūṣann apāvṛṇu”, what does the seeker ask of Pushan?
    options:
      - hi: सोना दो, ताकि अभाव मिटे
        en: To grant him gold
      - hi: आवरण हटा दो, ताकि मुझे सत्य दिखे
        en: To uncover the truth for him
      - hi: झूठ बोलने वालों को कठोर दंड दो
        en: To punish those who lie
      - hi: मेरा यश दूर तक फैला दो
        en: To spread his fame
    correctIndex: 1
    explanation:
      hi: “अपावृणु” का अर्थ है, हटा दो या खोल दो। साधक सोना नहीं, उसके पीछे का सत्य चाहता है।
      en: “Apāvṛṇu” means uncover. The seeker wants what lies behind the gold.
  - key: q4
    prompt:
      hi: एक कंपनी उस ऐप की तारीफ़ लिखने के पैसे देना चाहती है जो तुमने चलाया ही नहीं। सच्चा रास्ता क्या है?
      en: A firm offers to pay you to praise an app you have never used. What is the truthful course?
    options:
      - hi: पाँच की जगह चार सितारे देना
        en: Giving four stars instead of five
      - hi: किसी और नाम से तारीफ़ लिखना
        en: Praising it under another name
      - hi: अनुभव के बिना समीक्षा न लिखना
        en: Declining to review it untried
      - hi: दूसरों की तारीफ़ अपने शब्दों में लिखना
        en: Rewording other people’s praise
    correctIndex: 2
    explanation:
      hi: समीक्षा का मतलब ही है कि लिखने वाले ने चीज़ परखी है। बाकी तीनों रास्ते यही झूठा भरोसा देते हैं।
      en: A review implies that you tried the thing. The other three all give that false impression.
