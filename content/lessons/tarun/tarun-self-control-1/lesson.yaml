topicId: 6
order: 1
title:
  hi: पहली सीढ़ी
  en: The first step down
pictureDescription:
  hi: प्रणव सिर झुकाए दादाजी के सामने खड़ा है, और मेज़ पर दादी की टूटे काँच वाली तस्वीर रखी है।
  en: Pranav stands ashamed before his grandfather, with his grandmother’s cracked photograph on the table.
story:
  hi: |-
    दरवाज़ा इतने ज़ोर से बंद हुआ कि दीवार से दादी की तस्वीर गिर पड़ी। उससे ठीक पहले प्रणव चिल्लाया था, “पेंशन बचाकर कहाँ ले जाओगे?”

    अब इंदौर के उस घर में सिर्फ़ काँच बुहारने की आवाज़ थी। ये वही दादाजी थे जो उसके टाइफ़ाइड में नौ रातें जागे थे। दस मिनट पहले यह बात उसे याद क्यों नहीं थी?

    उसने कॉपी खोली और उलटा चलना शुरू किया। चिल्लाया, क्योंकि उन्होंने नए फ़ोन के लिए मना किया। मना करना इतना चुभा, क्योंकि वह फ़ोन को अपना मान चुका था। कवर तक चुन लिया था। अपना इसलिए माना कि तीन हफ़्ते से हर रात उसी के वीडियो देख रहा था। और पहला वीडियो? वह तो बस का इंतज़ार करते हुए यों ही खुल गया था। उस दिन तक पुराना फ़ोन बिल्कुल ठीक लगता था।

    उसके पास फ़ोन के लिए जोड़े हुए अठारह सौ रुपये थे। सुबह उन्हीं में से नया फ़्रेम बनवाने की ठानकर वह बाहर आया। “दादाजी, मैंने बहुत बुरी बात कही। माफ़ कर दीजिए।”

    दादाजी ने तस्वीर की खरोंच पर उँगली फेरी। “काँच लग जाएगा,” वे बोले। “बात भूलने में मुझे थोड़ा समय लगेगा।”

    उस रात स्क्रीन पर फिर वही फ़ोन चमका। प्रणव ने पहली सीढ़ी पहचान ली और वीडियो नहीं खोला।
  en: |-
    The door slammed so hard that Grandmother’s photograph fell off the wall. Just before that, Pranav had shouted, “Why save your pension? You can’t take it with you!”

    Now the only sound in the Indore flat was glass being swept up. This was the grandfather who had sat up nine nights through his typhoid. Why had he not remembered that ten minutes ago?

    He opened a notebook and worked backwards. He had shouted because Dadaji refused him a new phone. The refusal stung because the phone already felt like his. He had even chosen a cover. It felt like his because he had watched reviews every night for three weeks. And the first review? He had tapped it idly at a bus stop. Until then, his old phone had seemed fine.

    He had eighteen hundred rupees saved towards the phone. A new frame would come out of that. He opened the door. “Dadaji, that was a terrible thing to say. I’m sorry.”

    His grandfather ran a finger over the scratched photograph. “The glass can be replaced,” he said. “The words will take me a little longer.”

    That night another review appeared on the screen. Pranav recognised the first step, and did not take it.
verse:
  devanagari: |-
    ध्यायतो विषयान्पुंसः सङ्गस्तेषूपजायते ।
    सङ्गात्सञ्जायते कामः कामात्क्रोधोऽभिजायते ॥
    क्रोधाद्भवति सम्मोहः सम्मोहात्स्मृतिविभ्रमः ।
    स्मृतिभ्रंशाद्बुद्धिनाशो बुद्धिनाशात्प्रणश्यति ॥
  translit: |-
    dhyāyato viṣayānpuṃsaḥ saṅgasteṣūpajāyate
    saṅgātsañjāyate kāmaḥ kāmātkrodho'bhijāyate
    krodhādbhavati sammohaḥ sammohātsmṛtivibhramaḥ
    smṛtibhraṃśādbuddhināśo buddhināśātpraṇaśyati
  wordMeanings:
    - word: ध्यायतः
      hi: चिन्तन करते हुए
      en: who keeps dwelling on
    - word: विषयान्
      hi: इन्द्रियों के विषयों का
      en: objects of the senses
    - word: पुंसः
      hi: मनुष्य की
      en: of a person
    - word: सङ्गः
      hi: आसक्ति
      en: attachment
    - word: तेषु
      hi: उनमें
      en: to them
    - word: उपजायते
      hi: उत्पन्न हो जाती है
      en: arises
    - word: सङ्गात्
      hi: आसक्ति से
      en: from attachment
    - word: सञ्जायते
      hi: उत्पन्न होती है
      en: is born
    - word: कामः
      hi: कामना
      en: craving
    - word: कामात्
      hi: कामना से
      en: from craving
    - word: क्रोधः
      hi: क्रोध
      en: anger
    - word: अभिजायते
      hi: उत्पन्न होता है
      en: springs up
    - word: क्रोधात्
      hi: क्रोध से
      en: from anger
    - word: भवति
      hi: होता है
      en: comes
    - word: सम्मोहः
      hi: मोह, अविवेक
      en: confusion
    - word: सम्मोहात्
      hi: अविवेक से
      en: from confusion
    - word: स्मृतिविभ्रमः
      hi: स्मृति का भटक जाना
      en: a lapse of memory
    - word: स्मृतिभ्रंशात्
      hi: स्मृति के भ्रष्ट होने से
      en: from the lapse of memory
    - word: बुद्धिनाशः
      hi: बुद्धि का नाश
      en: loss of judgement
    - word: बुद्धिनाशात्
      hi: बुद्धि के नाश से
      en: from loss of judgement
    - word: प्रणश्यति
      hi: मनुष्य का पतन हो जाता है
      en: one is ruined
  meaning:
    hi: विषयों का चिन्तन करते रहने से मनुष्य की उनमें आसक्ति हो जाती है। आसक्ति से कामना और कामना से क्रोध उत्पन्न होता है। क्रोध से अविवेक आता है, अविवेक से सीखी हुई बातों की स्मृति भटक जाती है, स्मृति भटकने से बुद्धि नष्ट होती है, और बुद्धि नष्ट होने से मनुष्य का पतन हो जाता है।
    en: When a person keeps dwelling on objects of the senses, attachment to them arises. From attachment comes craving, and from craving, anger. Anger brings confusion; confusion makes one forget what one has learnt; with that, judgement is lost; and when judgement is lost, the person is ruined.
  source:
    hi: भगवद्गीता 2.62–63
    en: Bhagavad Gita 2.62–63
  edition: Standard text of 700 verses, as in the BORI critical edition
  context:
    hi: 'गीता के दूसरे अध्याय में अर्जुन पूछते हैं कि स्थिर बुद्धि वाला मनुष्य, स्थितप्रज्ञ, कैसा होता है। उत्तर के बीच कृष्ण दिखाते हैं कि बुद्धि एक-एक सीढ़ी कैसे गिरती है। अगला श्लोक दूसरा रास्ता बताता है: राग और द्वेष से मुक्त, वश में की हुई इंद्रियों से विषयों के बीच रहने वाला शांति पाता है।'
    en: 'In the second chapter of the Gita, Arjuna asks what a person of steady wisdom is like. In the course of his answer, Krishna shows how judgement collapses step by step. The next verse gives the alternative: one who moves among things with disciplined senses, free of craving and aversion, finds peace.'
reflection:
  hi: अपने पिछले बड़े गुस्से से उलटा चलो। उसके पीछे कौन-सी चाह थी, और वह चाह कहाँ से शुरू हुई थी?
  en: Work backwards from your last burst of anger. What wish lay behind it, and where did that wish begin?
practice:
  hi: आज मुझे उस एक चीज़ के वीडियो और विज्ञापन नहीं खोलने हैं जिस पर मेरा मन अटका है।
  en: Today I will open no videos or advertisements about the one thing I keep craving.
homeTask:
  hi: घर में किसी बात पर “नहीं” सुनने को मिले, तो तीन साँसें लेकर शांत स्वर में जवाब दो।
  en: When you hear “no” at home, take three breaths and answer in a calm voice.
questions:
  - key: q1
    prompt:
      hi: प्रणव हफ़्तों एक फ़ोन के वीडियो देखता है, फिर मना होने पर चिल्ला पड़ता है। यह सिलसिला कहाँ रोकना सबसे आसान था?
      en: Pranav watches phone reviews for weeks, then shouts when refused the phone. Where was the chain easiest to break?
    options:
      - hi: फ़ोन को अपना मान लेने के बाद
        en: Once the phone felt like his own
      - hi: घर में मना किए जाने के ठीक उसी क्षण
        en: At the moment he was refused
      - hi: आवाज़ ऊँची हो जाने के बाद
        en: Once he had raised his voice
      - hi: बार-बार वीडियो देखने की शुरुआत में
        en: When he began watching reviews
    correctIndex: 3
    explanation:
      hi: शुरू में वह सिर्फ़ ध्यान था। हर अगली सीढ़ी पर चाह बढ़ी और विवेक घटा।
      en: At first it was only attention. With each later step the craving grew and judgement weakened.
  - key: q2
    prompt:
      hi: गीता के अनुसार विषयों का चिंतन करते रहने से सबसे पहले क्या पैदा होता है?
      en: According to the Gita, what arises first from dwelling on objects of the senses?
    options:
      - hi: क्रोध
        en: Anger
      - hi: आसक्ति
        en: Attachment
      - hi: अविवेक
        en: Confusion
      - hi: स्मृति का भटकना
        en: Loss of memory
    correctIndex: 1
    explanation:
      hi: 'क्रम है: चिंतन, आसक्ति, कामना, क्रोध, और फिर अविवेक।'
      en: The order is dwelling, attachment, craving, anger, and then confusion.
  - key: q3
    prompt:
      hi: गुस्से में एक लड़का भूल जाता है कि दादाजी ने उसके लिए क्या-क्या किया। गीता इस अवस्था को क्या कहती है?
      en: In his rage, a boy forgets all that his grandfather has done for him. What does the Gita call this stage?
    options:
      - hi: स्मृतिविभ्रम
        en: Smṛtivibhrama
      - hi: स्थितप्रज्ञता
        en: Sthitaprajñatā
      - hi: सङ्ग
        en: Saṅga
      - hi: प्रसाद
        en: Prasāda
    correctIndex: 0
    explanation:
      hi: स्मृतिविभ्रम का अर्थ है स्मृति का भटक जाना। जानी और सीखी हुई बातें उस समय याद नहीं रहतीं।
      en: 'Smritivibhrama is the straying of memory: what you know and have learnt deserts you.'
  - key: q4
    prompt:
      hi: महँगे जूते तुम्हारे बजट से बाहर हैं, पर मन वहीं अटका है। चाह को जड़ से कमज़ोर क्या करेगा?
      en: You keep thinking about shoes you cannot afford. What would weaken the craving at its source?
    options:
      - hi: उनके पेज बार-बार खोलना छोड़ना
        en: No longer opening pages about them
      - hi: उनकी तस्वीर फ़ोन पर लगा लेना
        en: Making them your wallpaper
      - hi: रोज़ देखना कि दाम घटा या नहीं
        en: Checking their price daily
      - hi: दोस्तों से रोज़ उनकी ख़ूबियों पर बात करना
        en: Discussing them with friends
    correctIndex: 0
    explanation:
      hi: आसक्ति बार-बार के चिंतन से पलती है। बाकी तीनों उसी चिंतन को बढ़ाते हैं।
      en: Attachment feeds on repeated attention, and the other three all supply more of it.
