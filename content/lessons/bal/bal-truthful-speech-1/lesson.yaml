topicId: 1
order: 1
title:
  hi: उलटा इंद्रधनुष
  en: The upside-down rainbow
pictureDescription:
  hi: ज़ोया अपनी सहेली चारु को प्यार से बता रही है कि उसके पोस्टर में इंद्रधनुष के रंग उलटे हैं।
  en: Zoya gently shows her friend Charu that the rainbow on her poster has its colours reversed.
story:
  hi: |-
    लखनऊ के स्कूल में विज्ञान मेला लगने वाला था। चारु ने अपना पोस्टर खोला। “तीन दिन लगे हैं, ज़ोया! बता, कैसा है?”

    ज़ोया ने देखा, इंद्रधनुष के रंग उलटे थे। लाल सबसे ऊपर होना चाहिए था, पर था सबसे नीचे। मन हुआ कि “बढ़िया है” कहकर बात टाल दे। मगर फिर यही गलती सबके सामने पकड़ी जाती।

    वह धीरे से बोली, “तेरे बादल तो बिल्कुल असली लगते हैं। बस रंगों का क्रम उलट गया है। अभी समय है, मिलकर ठीक करें?” चारु का मुँह उतर गया। कुछ देर बाद उसने चुपचाप विज्ञान की किताब खोली।

    अचानक वह चहकी, “देख! जब दो इंद्रधनुष निकलते हैं, तो बाहर वाला उलटा ही होता है!” दोनों ने झटपट भीतर एक सीधा इंद्रधनुष बना दिया। चारु बोली, “अगला पोस्टर भी सबसे पहले तुझे ही दिखाऊँगी।”
  en: |-
    It was nearly time for the science fair at their school in Lucknow. Charu unrolled her poster. “It took me three days, Zoya! What do you think?”

    Zoya saw that the rainbow’s colours were upside down. Red belonged at the top, but it was at the bottom. It would be so easy to say, “Perfect!” But then the mistake would be found in front of everyone.

    “Your clouds look so real,” she said softly. “Only the colours are in reverse order. There’s still time. Shall we fix it together?” Charu’s face fell. After a while, she opened her science book.

    Suddenly she cried, “Look! When there are two rainbows, the outer one really is reversed!” They quickly drew an ordinary rainbow inside the first. “I’m showing you my next poster first, too,” said Charu.
verse:
  devanagari: |-
    सत्यं ब्रूयात् प्रियं ब्रूयान्न ब्रूयात् सत्यमप्रियम् ।
    प्रियं च नानृतं ब्रूयादेष धर्मः सनातनः ॥
  translit: |-
    satyaṃ brūyāt priyaṃ brūyānna brūyāt satyamapriyam
    priyaṃ ca nānṛtaṃ brūyādeṣa dharmaḥ sanātanaḥ
  wordMeanings:
    - word: सत्यम्
      hi: सच
      en: the truth
    - word: ब्रूयात्
      hi: बोलना चाहिए
      en: one should speak
    - word: प्रियम्
      hi: प्रिय, मीठा
      en: what is pleasant
    - word: ब्रूयात्
      hi: बोलना चाहिए
      en: one should speak
    - word: न
      hi: नहीं
      en: not
    - word: ब्रूयात्
      hi: बोलना चाहिए
      en: one should speak
    - word: सत्यम्
      hi: सच
      en: a truth
    - word: अप्रियम्
      hi: चुभने वाला
      en: that is hurtful
    - word: प्रियम्
      hi: अच्छा लगने वाला
      en: pleasing
    - word: च
      hi: और
      en: and
    - word: न
      hi: नहीं
      en: not
    - word: अनृतम्
      hi: झूठ
      en: a lie
    - word: ब्रूयात्
      hi: बोलना चाहिए
      en: one should speak
    - word: एषः
      hi: यह
      en: this
    - word: धर्मः
      hi: धर्म, सही आचरण
      en: the right way
    - word: सनातनः
      hi: सदा से चला आ रहा
      en: timeless
  meaning:
    hi: सच बोलो और मीठा बोलो। सच को चुभने वाले ढंग से मत कहो, और अच्छा लगने वाला झूठ भी मत बोलो। यही सदा से चला आ रहा धर्म है।
    en: Speak the truth and speak kindly. Do not tell the truth in a hurtful way, and do not tell a lie just because it pleases. This has always been the right way.
  source:
    hi: मनुस्मृति 4.138
    en: Manusmriti 4.138
  edition: Kashi Sanskrit Series 114 (1935), with Kulluka's commentary; adhyaya.verse
practice:
  hi: आज मुझे किसी की गलती बतानी पड़े, तो सच कहना है और नरमी से कहना है।
  en: If I have to point out a mistake today, I will say it truthfully and gently.
homeTask:
  hi: घर में किसी के काम की एक सच्ची तारीफ़ करो और नरमी से एक सुझाव दो।
  en: Give someone at home one true compliment and one gentle suggestion about their work.
questions:
  - key: q1
    prompt:
      hi: चारु के पोस्टर में इंद्रधनुष के रंग उलटे हैं। ज़ोया क्या करे कि बात सच्ची भी हो और मीठी भी?
      en: The rainbow on Charu’s poster has its colours reversed. How can Zoya be both truthful and kind?
    options:
      - hi: पोस्टर को बढ़िया कहकर बात टाल दे
        en: Call it perfect and say no more
      - hi: पूरी कक्षा के सामने गलती पर हँसे
        en: Laugh at it in front of the class
      - hi: खूबी सराहे, नरमी से गलती बताए
        en: Praise the good, then gently tell her
      - hi: चारु से छिपाकर खुद रंग बदल दे
        en: Secretly recolour it without telling her
    correctIndex: 2
    explanation:
      hi: सच्ची तारीफ़ के साथ नरमी से गलती बताने में सच भी है और मिठास भी।
      en: Honest praise with a gentle correction is both true and kind.
  - key: q2
    prompt:
      hi: “सत्यं ब्रूयात् प्रियं ब्रूयात्” कैसे बोलने को कहता है?
      en: How does “satyaṃ brūyāt priyaṃ brūyāt” ask us to speak?
    options:
      - hi: कम और धीमा
        en: Briefly and quietly
      - hi: सच और मीठा
        en: Truthfully and kindly
      - hi: साफ़ और ऊँचा
        en: Clearly and loudly
      - hi: निडर और कड़ा
        en: Fearlessly and firmly
    correctIndex: 1
    explanation:
      hi: सत्यम् यानी सच और प्रियम् यानी मीठा। बात में दोनों होने चाहिए।
      en: Satyam is what is true and priyam is what is pleasant. Our words need both.
  - key: q3
    prompt:
      hi: “प्रियं च नानृतं ब्रूयात्” में “अनृतम्” का क्या अर्थ है?
      en: In “priyaṃ ca nānṛtaṃ brūyāt”, what does “anṛtam” mean?
    options:
      - hi: झूठ
        en: A lie
      - hi: अमृत
        en: Nectar
      - hi: ताना
        en: A taunt
      - hi: भेद
        en: A secret
    correctIndex: 0
    explanation:
      hi: अनृतम् यानी झूठ। झूठ सुनने में अच्छा लगे, तब भी नहीं बोलना चाहिए।
      en: Anṛtam means a lie. We should not tell one even when it would please.
  - key: q4
    prompt:
      hi: दोस्त कविता बहुत तेज़ पढ़ता है और राय माँगता है। कौन-सी बात सच भी है और मीठी भी?
      en: A friend recites a poem too fast and asks your view. Which reply is both true and kind?
    options:
      - hi: एकदम सही है, कुछ भी मत बदलना
        en: It is just right; change nothing
      - hi: इतना तेज़ पढ़ोगे तो कौन सुनेगा
        en: Who would listen at that speed?
      - hi: मैंने तो ठीक से सुना ही नहीं
        en: I was not really listening
      - hi: आवाज़ अच्छी है, थोड़ा धीरे पढ़ो
        en: Good voice; try it a bit slower
    correctIndex: 3
    explanation:
      hi: इससे दोस्त को कमी भी पता चलती है और उसका हौसला भी बना रहता है।
      en: Your friend learns what to improve without losing heart.
