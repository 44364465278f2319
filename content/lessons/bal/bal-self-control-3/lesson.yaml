topicId: 6
order: 3
title:
  hi: कछुआ समय
  en: Tortoise time
pictureDescription:
  hi: टीवी चल रहा है, पर कुणाल कछुए को याद करके अपनी किताब में ध्यान लगाए बैठा है।
  en: With the television on behind him, Kunal thinks of a tortoise and keeps to his book.
story:
  hi: |-
    उदयपुर में कुणाल के घर में चौदह लोग थे और शांति एक मिनट की नहीं। इधर टीवी, उधर चचेरे भाइयों का कैरम, रसोई से पकौड़ों की खुशबू। घंटे भर में गणित का एक सवाल हुआ था।

    उसे झील वाला कछुआ याद आया। बच्चे शोर मचाते आए थे, तो उसने सिर और पैर भीतर समेट लिए थे। किसी से लड़ा नहीं था।

    कुणाल ने टीवी की ओर पीठ की और ऐलान किया, “बीस मिनट मैं कछुआ हूँ!” “आ जा, बस एक बाज़ी!” भाई ने पुकारा। गरदन आधी घूमी, फिर लौट आई। धीरे-धीरे शोर दूर होता गया और सिर्फ़ अंक बचे।

    सिर उठाया, तो दसों सवाल पूरे थे और कार्टून खत्म हो चुका था। दरवाज़े पर ताऊजी अपना बहीखाता लिए खड़े थे। “इस खोल में एक और कछुए की जगह है?”
  en: |-
    Kunal’s home in Udaipur had fourteen people and never a quiet minute. The television was on, his cousins were playing carrom, and pakoras were frying. In a whole hour, he had done one sum.

    He remembered a tortoise by the lake. When noisy children came near, it had not fought with anyone. It had simply drawn in its head and legs.

    Kunal turned his back on the television. “For twenty minutes, I am a tortoise!” he announced. “Come on, just one game!” called a cousin. His head turned halfway, then came back. Slowly the noise faded, until only numbers were left.

    When he looked up, all ten sums were done, and he had missed the cartoon. His uncle stood there with his account book. “Is there room in that shell for another tortoise?”
verse:
  devanagari: |-
    यदा संहरते चायं कूर्मोऽङ्गानीव सर्वशः ।
    इन्द्रियाणीन्द्रियार्थेभ्यस्तस्य प्रज्ञा प्रतिष्ठिता ॥
  translit: |-
    yadā saṃharate cāyaṃ kūrmo'ṅgānīva sarvaśaḥ
    indriyāṇīndriyārthebhyastasya prajñā pratiṣṭhitā
  wordMeanings:
    - word: यदा
      hi: जब
      en: when
    - word: संहरते
      hi: समेट लेता है
      en: draws back
    - word: च
      hi: और
      en: and
    - word: अयम्
      hi: यह व्यक्ति
      en: this person
    - word: कूर्मः
      hi: कछुआ
      en: a tortoise
    - word: अङ्गानि
      hi: अंगों को
      en: its limbs
    - word: इव
      hi: जैसे
      en: like
    - word: सर्वशः
      hi: सब ओर से
      en: from every side
    - word: इन्द्रियाणि
      hi: इन्द्रियों (आँख, कान आदि) को
      en: the senses
    - word: इन्द्रियार्थेभ्यः
      hi: इन्द्रियों को लुभाने वाली चीज़ों से
      en: from the things that attract the senses
    - word: तस्य
      hi: उसकी
      en: that person's
    - word: प्रज्ञा
      hi: बुद्धि
      en: wisdom
    - word: प्रतिष्ठिता
      hi: स्थिर होती है
      en: is steady
  meaning:
    hi: जैसे कछुआ सब ओर से अपने अंग समेट लेता है, वैसे ही जब कोई अपनी इन्द्रियों को लुभाने वाली चीज़ों से हटा लेता है, तब उसकी बुद्धि स्थिर होती है।
    en: A tortoise draws in its limbs from every side. When a person can draw the senses back from tempting things in the same way, that person's wisdom is steady.
  source:
    hi: भगवद्गीता 2.58
    en: Bhagavad Gita 2.58
  edition: Standard text of 700 verses, as in the BORI critical edition
practice:
  hi: आज मुझे बीस मिनट कछुए की तरह ध्यान समेटकर पढ़ना है।
  en: Today I will draw in my attention like a tortoise and study for twenty minutes.
homeTask:
  hi: टीवी, फ़ोन और खिलौनों से दूर बैठकर बीस मिनट बिना उठे पढ़ो।
  en: Study for twenty minutes without getting up, away from screens and toys.
questions:
  - key: q1
    prompt:
      hi: कुणाल के घर में हमेशा शोर रहता है। वह वहीं बैठकर गणित के सवाल अच्छी तरह कैसे कर सकता है?
      en: Kunal’s house is always noisy. What is the best way for him to do his sums there?
    options:
      - hi: अपना ध्यान समेटकर
        en: By drawing in his attention
      - hi: सबको डाँटकर चुप कराके
        en: By shouting for silence
      - hi: साथ-साथ टीवी देखकर
        en: By watching television as he works
      - hi: ताऊजी से हल करवाकर
        en: By having his uncle do them
    correctIndex: 0
    explanation:
      hi: शोर न रुके, तब भी हम कछुए की तरह आँख-कान उधर से हटा सकते हैं।
      en: Even if the noise goes on, we can draw our senses in like a tortoise.
  - key: q2
    prompt:
      hi: “कूर्मोऽङ्गानीव” में किस जीव का उदाहरण है?
      en: Which creature is the example in “kūrmo’ṅgānīva”?
    options:
      - hi: घोंघा
        en: A snail
      - hi: बगुला
        en: A heron
      - hi: खरगोश
        en: A rabbit
      - hi: कछुआ
        en: A tortoise
    correctIndex: 3
    explanation:
      hi: कूर्म यानी कछुआ, जो अपने अंग समेट लेता है।
      en: Kūrma is a tortoise, which draws in its limbs.
  - key: q3
    prompt:
      hi: गीता के अनुसार कछुए की तरह इन्द्रियाँ समेटने वाले की बुद्धि कैसी होती है?
      en: In the Gita, what is the wisdom of one who draws in the senses like a tortoise?
    options:
      - hi: सुस्त
        en: Slow
      - hi: चंचल
        en: Restless
      - hi: स्थिर
        en: Steady
      - hi: डरपोक
        en: Timid
    correctIndex: 2
    explanation:
      hi: “प्रज्ञा प्रतिष्ठिता” यानी बुद्धि स्थिर हो जाती है।
      en: “Prajñā pratiṣṭhitā” means that wisdom is steady.
  - key: q4
    prompt:
      hi: पढ़ते समय पास रखा फ़ोन बार-बार बजता है। ध्यान भटकने से कैसे बचाएँ?
      en: A phone keeps pinging while you study. How do you protect your attention?
    options:
      - hi: हर संदेश जल्दी से पढ़कर
        en: Read each message quickly
      - hi: उसे दूसरे कमरे में रखकर
        en: Put it in another room
      - hi: उसे किताब पर ही रखकर
        en: Keep it on top of the book
      - hi: साथ में वीडियो चलाकर
        en: Play a video alongside
    correctIndex: 1
    explanation:
      hi: लुभाने वाली चीज़ दूर हो, तो मन को समेटना आसान होता है।
      en: Attention is easier to hold when the temptation is out of reach.
