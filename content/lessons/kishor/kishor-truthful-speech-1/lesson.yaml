topicId: 1
order: 1
title:
  hi: भेजने से ठीक पहले
  en: Just before sending
pictureDescription:
  hi: छत पर खड़ी इरा फ़ोन में आया संदेश देखकर सोच में पड़ गई है।
  en: On the terrace, Ira looks at a message on her phone and thinks about the boy it names.
story:
  hi: |-
    पुणे में शाम ढल रही थी। इरा छत पर टहल रही थी कि तन्वी का संदेश आया, “ओंकार नकल करते पकड़ा गया! तभी दो दिन से गायब है। कक्षा वाले ग्रुप में डाल दे।”

    उस ग्रुप में इरा की बातों का जवाब शायद ही कोई देता था। यह ख़बर डालते ही सब उसी से पूछते। अँगूठा बटन तक पहुँच चुका था, फिर भी उसने लिखा, “तूने ख़ुद देखा?”

    “नहीं, पर सब कह रहे हैं।”

    इरा को पिछला साल याद आया, जब सब कह रहे थे कि उसका इनाम वाला निबंध माँ ने लिखा है। और मान लो, ओंकार वाली बात सच भी हो, तो बयालीस लोगों को बताकर किसका भला होगा?

    “मैं नहीं डालूँगी,” उसने लिखा। “तू भी मत डाल।”

    जवाब आया, “बड़ी आई संत!” दस मिनट बाद तन्वी ने ख़बर ख़ुद डाल दी। हँसते चेहरों की झड़ी लग गई।

    इरा ने ग्रुप में पूछा, “किसी ने अपनी आँखों से देखा है?” कोई नहीं बोला, पर झड़ी थम गई। फिर उसने ओंकार को अलग से लिखा, “दो दिन का काम भेज दूँ?”

    देर रात फ़ोन चमका। “हाँ, भेज दे। आज बस तूने ही काम की बात पूछी है।”
  en: |-
    Ira was on the terrace in Pune when Tanvi’s message arrived. “Omkar got caught cheating! That’s why he’s been absent for two days. Put it in the class group.”

    Hardly anyone answered Ira in that group. With news like this, everyone would. Her thumb was already over the button, but she typed a question first. “Did you see it yourself?”

    “No, but everyone’s saying it.”

    Last year, everyone had been saying that Ira’s mother wrote her prize essay. She still remembered walking into class that morning. And suppose this story was true. Who would be better off once forty-two people knew?

    “I’m not posting it,” she wrote. “Don’t you post it either.”

    “What a saint,” Tanvi replied, and ten minutes later posted it herself. Laughing faces poured down the screen.

    Ira asked the group, “Did anyone actually see this?” Nobody answered, but the laughing faces stopped. Then she wrote to Omkar alone. “Want the work you missed?”

    Late that night her phone lit up. “Yes, please. That’s the only useful thing anyone has asked me today.”
verse:
  devanagari: |-
    अनुद्वेगकरं वाक्यं सत्यं प्रियहितं च यत् ।
    स्वाध्यायाभ्यसनं चैव वाङ्मयं तप उच्यते ॥
  translit: |-
    anudvegakaraṃ vākyaṃ satyaṃ priyahitaṃ ca yat
    svādhyāyābhyasanaṃ caiva vāṅmayaṃ tapa ucyate
  wordMeanings:
    - word: अनुद्वेगकरम्
      hi: किसी को व्याकुल न करने वाला
      en: causing no distress
    - word: वाक्यम्
      hi: वचन
      en: speech
    - word: सत्यम्
      hi: सच्चा
      en: 'true'
    - word: प्रियहितम्
      hi: प्रिय और हितकारी
      en: pleasant and helpful
    - word: च
      hi: और
      en: and
    - word: यत्
      hi: जो
      en: which
    - word: स्वाध्याय-अभ्यसनम्
      hi: शास्त्रों के पाठ का अभ्यास
      en: the practice of reciting sacred texts
    - word: च
      hi: और
      en: and
    - word: एव
      hi: ही
      en: indeed
    - word: वाङ्मयम्
      hi: वाणी का
      en: of speech
    - word: तपः
      hi: तप
      en: discipline
    - word: उच्यते
      hi: कहलाता है
      en: is called
  meaning:
    hi: 'ऐसा वचन बोलना जो किसी को व्याकुल न करे, जो सच्चा, प्रिय और हितकारी हो, और स्वाध्याय का अभ्यास करना: यही वाणी का तप कहलाता है।'
    en: 'Words that cause no distress and are true, pleasant and helpful, together with the regular study of sacred texts: this is called the discipline of speech.'
  source:
    hi: श्रीमद्भगवद्गीता 17.15
    en: Bhagavad Gita 17.15
  edition: Standard 700-verse text (Advaita Sharada); adhyaya.verse
reflection:
  hi: पिछली बार किसी के बारे में कोई बात आगे बढ़ाते समय तुम्हें क्या मिला, और उसे क्या झेलना पड़ा होगा?
  en: The last time you passed on something about someone, what did you gain, and what might it have cost them?
practice:
  hi: आज किसी के बारे में कुछ कहने या भेजने से पहले मुझे परखना है कि वह सच है और किसी के काम का है।
  en: Today, before I say or forward anything about someone, I will check that it is true and that it helps.
homeTask:
  hi: परिवार के ग्रुप में आया कोई संदेश चुनो और किसी बड़े के साथ जाँचो कि वह सच है या नहीं।
  en: Pick a forwarded message from the family group and check with an adult whether it is true.
questions:
  - key: q1
    prompt:
      hi: इरा से सहपाठी की नकल की अफ़वाह फैलाने को कहा गया। उसने पूछा, “तूने ख़ुद देखा?” वह क्या परख रही थी?
      en: Asked to spread a rumour that a classmate cheated, Ira asks, “Did you see it yourself?” What is she checking?
    options:
      - hi: बात का कोई आधार है या नहीं
        en: Whether the claim has any basis
      - hi: ख़बर सबसे पहले कौन डालेगा
        en: Who will get to post it first
      - hi: शिक्षक को पता चला है या नहीं
        en: Whether the teacher has found out
      - hi: ग्रुप को मज़ा आएगा या नहीं
        en: Whether the group will enjoy it
    correctIndex: 0
    explanation:
      hi: “सब कह रहे हैं” सबूत नहीं होता। पहले यह जानना होता है कि बात आई कहाँ से।
      en: “Everyone is saying it” is not evidence. The first step is to find where a claim came from.
  - key: q2
    prompt:
      hi: गीता में “अनुद्वेगकरं वाक्यम्” कैसी बात को कहा गया है?
      en: In the Gita, what kind of speech is “anudvegakaraṃ vākyam”?
    options:
      - hi: जो बहस में जीत दिला दे
        en: Speech that wins an argument
      - hi: जो कम शब्दों में कही जाए
        en: Speech that uses very few words
      - hi: जो किसी को बेचैन न करे
        en: Speech that causes no distress
      - hi: जिससे सब लोग सहमत हों
        en: Speech that everyone agrees with
    correctIndex: 2
    explanation:
      hi: उद्वेग का अर्थ है बेचैनी या क्लेश। अनुद्वेगकर बात वह है जो इसे पैदा न करे।
      en: Udvega means distress, so anudvegakara speech is speech that does not cause it.
  - key: q3
    prompt:
      hi: सत्य, प्रिय और हितकर बोलने को गीता किसका तप कहती है?
      en: The Gita calls true, pleasant and helpful words the discipline of what?
    options:
      - hi: शरीर का
        en: The body
      - hi: स्मृति का
        en: Memory
      - hi: आहार का
        en: Diet
      - hi: वाणी का
        en: Speech
    correctIndex: 3
    explanation:
      hi: “वाङ्मयं तपः” का अर्थ है वाणी का तप।
      en: “Vāṅmayaṃ tapaḥ” means the discipline of speech.
  - key: q4
    prompt:
      hi: दोस्त अपने भाषण पर राय माँगता है। वह बहुत तेज़ बोला था। कौन-सा जवाब सच्चा, प्रिय और हितकर है?
      en: A friend who rushed his speech asks how it went. Which reply is true, kind and helpful?
    options:
      - hi: “एकदम बढ़िया था, कुछ भी मत बदलना।”
        en: “It was perfect. Change nothing.”
      - hi: “बातें अच्छी थीं, थोड़ा धीरे बोलना।”
        en: “Good points. Try going slower.”
      - hi: “इतना तेज़ बोले कि सब ऊब गए।”
        en: “You rushed and bored everyone.”
      - hi: “छोड़ो, भाषण से क्या फ़र्क पड़ता है।”
        en: “Forget it. Speeches don’t matter.”
    correctIndex: 1
    explanation:
      hi: यह जवाब कमी छिपाता नहीं, चोट नहीं करता और सुधार का रास्ता भी बताता है।
      en: This reply does not hide the problem, does not wound, and shows him what to improve.
