topicId: 4
order: 1
title:
  hi: तस्वीर का किनारा
  en: The edge of the photograph
pictureDescription:
  hi: साफ़ हो चुके समुद्र तट पर इलक्किया फ़ोन देख रही है, और पीछे यास्मीन कचरे की बोरी ला रही है।
  en: On a freshly cleaned beach, Ilakkiya studies her phone while Yasmin carries a sack of litter.
story:
  hi: |-
    सुबह नौ बजे तक पुदुच्चेरी के उस तट से बत्तीस बोरी कचरा उठ चुका था। अभियान इलक्किया का था। अख़बार वाले ने एक तस्वीर और दो पंक्तियाँ माँगी थीं, और अगले हफ़्ते पर्यावरण क्लब के अध्यक्ष का चुनाव था।

    सबसे अच्छी तस्वीर के किनारे पर यास्मीन खड़ी थी, घुटनों तक कीचड़ में सनी। चुनाव में सामने वही थी। नाले के मुहाने वाला हिस्सा, जहाँ कोई जाना नहीं चाहता था, उसी की टोली ने साफ़ किया था।

    इलक्किया ने तस्वीर का किनारा ज़रा भीतर खिसकाया। यास्मीन गायब हो गई। ऐसे संतुलन बेहतर लगता है, उसने सोचा। फिर उसने देखा कि दूसरे किनारे पर आधा कूड़ेदान अब भी खड़ा है। उससे संतुलन नहीं बिगड़ा था।

    सामने यास्मीन आख़िरी बोरी ला रही थी। “हाथ धो लिए?” उसने पुकारा। “साबुन मेरे बस्ते में है।”

    इलक्किया दो बार हाथ धो चुकी थी। वह कुछ देर स्क्रीन देखती रही। फिर उसने किनारा वापस खींचा और नीचे लिखा कि सबसे कठिन हिस्सा यास्मीन की टोली ने साफ़ किया। भेजते समय भी उसका मन नहीं मान रहा था।

    अख़बार ने वही पंक्ति शीर्षक बना दी। यास्मीन पाँच वोट से जीती। इलक्किया दो दिन उखड़ी रही। फिर उसने कतरन अपनी मेज़ के ऊपर लगा ली, पूरी की पूरी।
  en: |-
    By nine, thirty-two sacks of rubbish had come off the beach in Puducherry. The drive was Ilakkiya’s idea. The newspaper wanted one photograph and two lines, and the eco club would elect its president next week.

    At the edge of the best photograph stood Yasmin, muddy to the knees. She was the other candidate. Her team had cleared the mouth of the drain, where nobody else would go.

    Ilakkiya slid the edge of the picture inwards, and Yasmin vanished. Better balanced that way, she thought. Then she noticed half a dustbin still standing at the other edge. Apparently that did not upset the balance.

    Yasmin was coming up the sand with the last sack. “Have you washed your hands?” she called. “There’s soap in my bag.”

    Ilakkiya had washed them twice. She looked at the screen a while longer. Then she dragged the edge back, and wrote that Yasmin’s team had cleared the hardest stretch. Even as she sent it, she did not want to.

    The paper made that line its headline. Yasmin won by five votes. Ilakkiya was cross for two days. Then she pinned the cutting above her desk, all of it.
verse:
  devanagari: |-
    शौचं तु द्विविधं प्रोक्तं बाह्यमाभ्यन्तरं तथा ।
    मृज्जलाभ्यां स्मृतं बाह्यं भावशुद्धिरथान्तरम् ॥
  translit: |-
    śaucaṃ tu dvividhaṃ proktaṃ bāhyamābhyantaraṃ tathā
    mṛjjalābhyāṃ smṛtaṃ bāhyaṃ bhāvaśuddhirathāntaram
  wordMeanings:
    - word: शौचम्
      hi: स्वच्छता, शुद्धता
      en: cleanliness
    - word: तु
      hi: तो
      en: indeed
    - word: द्विविधम्
      hi: दो प्रकार की
      en: of two kinds
    - word: प्रोक्तम्
      hi: कही गई है
      en: is said to be
    - word: बाह्यम्
      hi: बाहरी
      en: outer
    - word: आभ्यन्तरम्
      hi: भीतरी
      en: inner
    - word: तथा
      hi: और
      en: and
    - word: मृत्-जलाभ्याम्
      hi: मिट्टी और जल से
      en: with clay and water
    - word: स्मृतम्
      hi: मानी गई है
      en: is held to be
    - word: बाह्यम्
      hi: बाहरी
      en: the outer
    - word: भावशुद्धिः
      hi: भावों की शुद्धि
      en: purity of intention
    - word: अथ
      hi: और
      en: and
    - word: आन्तरम्
      hi: भीतरी
      en: the inner
  meaning:
    hi: 'स्वच्छता दो प्रकार की कही गई है: बाहरी और भीतरी। बाहरी स्वच्छता मिट्टी और जल से मानी गई है, और भावों की शुद्धि भीतरी स्वच्छता है। (तब जो काम मिट्टी से लिया जाता था, उसके लिए आज साबुन है।)'
    en: Cleanliness is said to be of two kinds, outer and inner. The outer comes from clay and water; the inner is purity of intention. (Today soap does the work that clay once did.)
  source:
    hi: गरुडपुराण 1.213.37–38
    en: Garuda Purana 1.213.37–38
  edition: GRETIL e-text of the Venkateshwar Press edition; one complete couplet numbered 37cd–38ab; parallel at Daksha Smriti 5.3
  context:
    hi: यह श्लोक गरुडपुराण के पहले खंड में, दैनिक आचार के वर्णन में आता है, जहाँ स्नान और शुद्धि के नियम बताए गए हैं। बाहरी नियमों के बीच यह भावों की शुद्धि को भी शौच का अंग ठहराता है। लगभग यही श्लोक दक्षस्मृति में भी मिलता है।
    en: This verse comes in the first part of the Garuda Purana, in an account of daily conduct that gives rules for bathing and washing. Among those outward rules, it makes purity of intention a part of cleanliness too. Almost the same verse appears in the Daksha Smriti.
reflection:
  hi: हाल में तुमने किस काम का एक अच्छा-सा कारण बताया, जबकि असली कारण कुछ और था?
  en: When did you last give a respectable reason for something whose real reason was different?
practice:
  hi: आज मुझे किसी साझे काम में उस साथी को श्रेय देना है जिसका नाम छूट जाता है।
  en: Today I will give credit to someone whose part in a shared task tends to go unmentioned.
homeTask:
  hi: घर का एक कोना साफ़ करो, और जो उसे रोज़ साफ़ रखता है उसे सबके सामने धन्यवाद दो।
  en: Clean one corner of your home, and openly thank the person who usually keeps it clean.
questions:
  - key: q1
    prompt:
      hi: तट साफ़ करने के बाद इलक्किया जलन में अपनी प्रतिद्वंद्वी को तस्वीर से काट देती है। कौन-सी सफ़ाई बाकी है?
      en: After cleaning a beach, Ilakkiya crops her rival out of the photograph from envy. What still needs cleaning?
    options:
      - hi: उसकी सार्वजनिक छवि
        en: Her public image
      - hi: उसकी नीयत
        en: Her intention
      - hi: उसकी भाषा
        en: Her language
      - hi: उसके काम की जगह
        en: Her workplace
    correctIndex: 1
    explanation:
      hi: बाहर की सफ़ाई हो चुकी है। किसी का श्रेय छिपाने की इच्छा भीतर का मैल है।
      en: The outer work is done. The wish to hide another person’s credit is the inner stain.
  - key: q2
    prompt:
      hi: गरुडपुराण स्वच्छता के कौन-से दो प्रकार बताता है?
      en: Which two kinds of cleanliness does the Garuda Purana name?
    options:
      - hi: सुबह की और शाम की
        en: Morning and evening
      - hi: घर की और गाँव की
        en: Household and village
      - hi: रोज़ की और पर्व की
        en: Daily and festive
      - hi: बाहरी और भीतरी
        en: Outer and inner
    correctIndex: 3
    explanation:
      hi: “बाह्यमाभ्यन्तरं तथा”। एक शरीर की है और दूसरी भावों की।
      en: '“Bāhyam ābhyantaraṃ tathā”: one is of the body and the other of intentions.'
  - key: q3
    prompt:
      hi: “भावशुद्धि” का क्या अर्थ है?
      en: What does “bhāvaśuddhi” mean?
    options:
      - hi: मन के इरादों का साफ़ होना
        en: Purity of one’s motives and intent
      - hi: शब्दों का सही उच्चारण करना
        en: Correct pronunciation
      - hi: भावनाओं को छिपाकर रखना
        en: Concealment of one’s feelings
      - hi: नदी के जल से स्नान करना
        en: Bathing in river water
    correctIndex: 0
    explanation:
      hi: भाव मन की वृत्ति या नीयत है। उसकी शुद्धि को भीतरी स्वच्छता कहा गया है।
      en: Bhava is one’s disposition or motive. Its purity is called inner cleanliness.
  - key: q4
    prompt:
      hi: सफ़ाई अभियान में किसके काम में बाहरी और भीतरी, दोनों स्वच्छताएँ हैं?
      en: At a clean-up drive, who shows both outer and inner cleanliness?
    options:
      - hi: जो कैमरा रहने तक ही झाड़ू लगाए
        en: One who sweeps until the camera leaves
      - hi: जो सबको सराहे, पर कचरा छोड़ जाए
        en: One who praises all but leaves litter
      - hi: जो सफ़ाई करे और श्रेय बाँटे
        en: One who cleans and shares the credit
      - hi: जो दूसरों को नीचा दिखाने को जुटे
        en: One who toils to show others up
    correctIndex: 2
    explanation:
      hi: इसमें जगह भी साफ़ होती है और नीयत भी साफ़ रहती है। बाकी में कोई एक छूट जाती है।
      en: Here the place is cleaned and the motive is clean too. Each of the others misses one.
