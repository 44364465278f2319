topicId: 3
order: 1
title:
  hi: पहाड़ी के डाकिया दादा
  en: The old postman’s birds
pictureDescription:
  hi: दीपक थैला उठाए चल रहा है और बड़े दादाजी उसे पत्थर पर बैठी नीली चिड़िया दिखा रहे हैं।
  en: Deepak carries the bag while his great-uncle points out a blue bird on a rock.
story:
  hi: |-
    अल्मोड़ा में बाज़ार से दीपक के घर तक अस्सी सीढ़ियाँ थीं। बड़े दादाजी उन्हें रुक-रुककर चढ़ते थे। दीपक रोज़ उनकी बगल से सर्र से निकल जाता।

    एक सुबह उसने देखा, वे थैला नीचे रखकर हाँफ रहे हैं। ऊपर दोस्त कंचे खेल रहे थे। दीपक दो सीढ़ी चढ़ा, फिर लौट आया। “प्रणाम, दादाजी! थैला मुझे दीजिए।”

    रास्ते में सीटी बजी। “कौन है?” दीपक चौंका। दादाजी हँसे, “वह नीली चिड़िया, कस्तूरा! मैंने तीस साल इन पहाड़ों में डाक बाँटी है। यहाँ की हर चिड़िया को आवाज़ से पहचानता हूँ।”

    अब दीपक रोज़ नीचे उनका इंतज़ार करता है। वह ग्यारह चिड़ियों की बोली सीख चुका है। कल दादाजी ने पूछा, “आज इतना धीरे क्यों चल रहे हो?” वह बोला, “सीढ़ियाँ जल्दी खत्म हो जाती हैं।”
  en: |-
    In Almora, eighty steps led from the bazaar to Deepak’s house. His great-uncle climbed them slowly, with many stops. Every day, Deepak shot straight past him.

    One morning the old man had put down his bag and was panting. Up above, Deepak’s friends were playing marbles. He climbed two steps, then turned back. “Pranam, Dadaji! Let me take that.”

    On the way, somebody whistled. “Who’s that?” asked Deepak. Dadaji laughed. “That blue bird, the whistling thrush! I carried the post over these hills for thirty years. I know every bird by its voice.”

    Now Deepak waits at the bottom each morning. He has learned eleven bird calls. Yesterday Dadaji asked, “Why are you walking so slowly?” “The steps end too soon,” said Deepak.
verse:
  devanagari: |-
    अभिवादनशीलस्य नित्यं वृद्धोपसेविनः ।
    चत्वारि तस्य वर्धन्ते आयुर्विद्या यशो बलम् ॥
  translit: |-
    abhivādanaśīlasya nityaṃ vṛddhopasevinaḥ
    catvāri tasya vardhante āyurvidyā yaśo balam
  wordMeanings:
    - word: अभिवादनशीलस्य
      hi: प्रणाम करने की आदत वाले की
      en: of one who greets others with respect
    - word: नित्यम्
      hi: हमेशा
      en: always
    - word: वृद्ध-उपसेविनः
      hi: बड़ों की सेवा करने वाले की
      en: of one who looks after elders
    - word: चत्वारि
      hi: चार चीज़ें
      en: four things
    - word: तस्य
      hi: उसकी
      en: of that person
    - word: वर्धन्ते
      hi: बढ़ती हैं
      en: grow
    - word: आयुः
      hi: आयु
      en: length of life
    - word: विद्या
      hi: विद्या
      en: learning
    - word: यशः
      hi: यश, अच्छा नाम
      en: a good name
    - word: बलम्
      hi: बल
      en: strength
  meaning:
    hi: 'जो आदर से प्रणाम करता है और सदा बड़ों की सेवा करता है, उसकी चार चीज़ें बढ़ती हैं: आयु, विद्या, यश और बल।'
    en: 'When you greet elders with respect and always look after them, four things grow: your years, your learning, your good name and your strength.'
  source:
    hi: मनुस्मृति 2.121
    en: Manusmriti 2.121
  edition: Kashi Sanskrit Series 114 (1935), with Kulluka's commentary; adhyaya.verse
practice:
  hi: आज मुझे किसी बुज़ुर्ग का अभिवादन करके उनका एक काम करना है।
  en: Today I will greet an elder and do one job for them.
homeTask:
  hi: किसी बुज़ुर्ग को नमस्ते करो, उनकी मदद करो और उनसे एक नई बात सीखो।
  en: Greet an elder, help them with something, and learn one new thing from them.
questions:
  - key: q1
    prompt:
      hi: दीपक रोज़ दादाजी का थैला उठाता है और रास्ते में उनसे चिड़ियों की बोली सीखता है। इससे क्या पता चलता है?
      en: Deepak carries an old man’s bag each day and learns bird calls from him on the way. What does this show?
    options:
      - hi: कुछ मिले, तभी मदद करनी चाहिए
        en: We should help only for a reward
      - hi: बड़ों के साथ से सीख मिलती है
        en: Time with elders teaches us
      - hi: ज्ञान केवल किताबों से मिलता है
        en: Only books can teach us
      - hi: धीरे चलना समय की बरबादी है
        en: Walking slowly wastes time
    correctIndex: 1
    explanation:
      hi: दादाजी हर चिड़िया को आवाज़ से पहचानते थे। साथ चलकर दीपक भी सीख गया।
      en: Dadaji knew every bird by its voice, and Deepak learned by walking with him.
  - key: q2
    prompt:
      hi: “आयुर्विद्या यशो बलम्” में आयु, विद्या और यश के साथ चौथी चीज़ क्या है?
      en: “Āyurvidyā yaśo balam” lists long life, learning, a good name and what else?
    options:
      - hi: दौलत
        en: Wealth
      - hi: सुंदरता
        en: Beauty
      - hi: चतुराई
        en: Cleverness
      - hi: ताकत
        en: Strength
    correctIndex: 3
    explanation:
      hi: बलम् यानी ताकत। श्लोक कहता है कि बड़ों की सेवा से ये चारों बढ़ते हैं।
      en: Balam is strength. All four are said to grow when we care for elders.
  - key: q3
    prompt:
      hi: “अभिवादनशील” किसे कहते हैं?
      en: Who is called “abhivādanaśīla”?
    options:
      - hi: जो आदर से प्रणाम करता है
        en: One who greets respectfully
      - hi: जो बहस में जीत जाता है
        en: One who wins every argument
      - hi: जो मधुर बाजा बजाता है
        en: One who plays music well
      - hi: जो अपना वादा पूरा करता है
        en: One who keeps a promise
    correctIndex: 0
    explanation:
      hi: अभिवादन यानी प्रणाम और शील यानी आदत।
      en: Abhivādana is a respectful greeting, and śīla is a habit.
  - key: q4
    prompt:
      hi: सैर पर नानी धीरे चल रही हैं और पीछे छूट रही हैं। आदर किसमें है?
      en: On a walk, your grandmother is falling behind. What shows respect?
    options:
      - hi: हाथ खींचकर तेज़ चलाना
        en: Pulling her along faster
      - hi: आगे से बार-बार पुकारना
        en: Calling to her to hurry
      - hi: उनकी चाल से साथ चलना
        en: Walking at her pace
      - hi: अगली बार घर छोड़ आना
        en: Leaving her home next time
    correctIndex: 2
    explanation:
      hi: साथ चलने से उन्हें सहारा भी मिलता है और बातें करने को साथी भी।
      en: Staying beside her gives her both support and company.
