topicId: 2
order: 2
title:
  hi: बारह सेकंड का वीडियो
  en: Twelve seconds of video
pictureDescription:
  hi: टूटे मॉडल के पास जोएल अपने दोस्त को वीडियो डालने से रोक रहा है।
  en: Beside his broken model, Joel stops his friend from posting a video.
story:
  hi: |-
    चार महीने की मेहनत फ़र्श पर बिखरी थी। आठवीं के सोहम ने दोस्तों से शर्त लगाकर जोएल की पवनचक्की घुमाई थी, इतने ज़ोर से कि पूरा मॉडल गिर गया। पणजी की विज्ञान प्रदर्शनी जोएल के बिना हुई। वह बारहवीं में था, इसलिए अगला साल भी नहीं था।

    स्कूल ने सोहम के माता-पिता को बुलाया और नुकसान भरवाया। पर नील के फ़ोन में बारह सेकंड का एक वीडियो था, जिसमें सोहम प्रधानाचार्य के कमरे के बाहर हिचकियाँ लेकर रो रहा था।

    “गाना लगा दिया है,” नील बोला। “शाम तक पूरा गोवा देखेगा। तू बस हाँ बोल।”

    जोएल ने वीडियो देखा, और उसे अच्छा लगा। उसने दोबारा देखा। इस बार उसे वह दोपहर याद आई जब उसकी गेंद से पड़ोस की आंटी का चश्मा टूटा था और उनकी आँख बाल-बाल बची थी। वह भी ठीक ऐसे ही रोया था। तब किसी ने फ़ोन नहीं निकाला था।

    “मिटा दे,” उसने कहा। “सज़ा उसे मिल चुकी। यह तो बरसों उसके पीछे घूमेगा।”

    “हम तेरे लिए लड़ रहे हैं, और तू उसकी तरफ़ है?” नील ने वीडियो मिटाया और बस्ता उठाकर चला गया। कई दिन जोएल ने अकेले खाना खाया।

    सोहम को कभी पता नहीं चला। गलियारे में वह दिखता है, तो जोएल को आज भी गुस्सा आता है। पर वह उसे जाने देता है।
  en: |-
    Four months of work lay in pieces. Soham, from class eight, had spun Joel’s wind turbine for a dare, so hard that the whole model fell. The Panaji science fair went ahead without Joel. It was his final year.

    The school called Soham’s parents and had the damage paid for. But Neil had twelve seconds of video on his phone, showing Soham sobbing outside the principal’s office.

    “I’ve added a song,” said Neil. “All of Goa will see it by tonight. Just say yes.”

    Joel watched it, and enjoyed it. He watched it again. This time he remembered the afternoon his ball had smashed a neighbour’s glasses and barely missed her eye. He had cried in exactly that way. Nobody had taken out a phone.

    “Delete it,” he said. “He’s had his punishment. This would follow him for years.”

    “We’re fighting for you, and you take his side?” Neil deleted the video, picked up his bag and left. For several days Joel ate lunch alone.

    Soham never found out. When he passes in the corridor, Joel still feels angry. He lets him pass.
verse:
  devanagari: |-
    पापानां वा शुभानां वा वधार्हाणां प्लवङ्गम ।
    कार्यं कारुण्यमार्येण न कश्चिन्नापराध्यति ॥
  translit: |-
    pāpānāṃ vā śubhānāṃ vā vadhārhāṇāṃ plavaṅgama
    kāryaṃ kāruṇyamāryeṇa na kaścinnāparādhyati
  wordMeanings:
    - word: पापानाम्
      hi: बुरा करने वालों के प्रति
      en: towards wrongdoers
    - word: वा
      hi: चाहे
      en: whether
    - word: शुभानाम्
      hi: भले लोगों के प्रति
      en: towards the good
    - word: वा
      hi: या
      en: or
    - word: वधार्हाणाम्
      hi: मृत्युदंड के योग्य माने गए लोगों के प्रति
      en: towards those held to deserve death
    - word: प्लवङ्गम
      hi: हे वानर (हनुमान)
      en: O vanara (Hanuman)
    - word: कार्यम्
      hi: की जानी चाहिए
      en: should be shown
    - word: कारुण्यम्
      hi: करुणा
      en: compassion
    - word: आर्येण
      hi: श्रेष्ठ आचरण वाले व्यक्ति द्वारा
      en: by a person of noble character
    - word: न
      hi: नहीं (है)
      en: (there is) not
    - word: कश्चित्
      hi: कोई भी
      en: anyone
    - word: न
      hi: नहीं
      en: (who does) not
    - word: अपराध्यति
      hi: अपराध करता
      en: do wrong
  meaning:
    hi: 'सीता अपने को सताने वाली राक्षसियों को दंड देने से हनुमान को रोकती हैं: हे वानर, कोई बुरा हो, भला हो या मृत्युदंड के योग्य ही क्यों न हो, श्रेष्ठ व्यक्ति को उस पर करुणा करनी चाहिए; ऐसा कोई नहीं जिससे कभी अपराध न होता हो।'
    en: 'Sita stops Hanuman from punishing the guards who tormented her: Whether people are wicked or good, or even deserve death, a noble person should show them compassion, for there is no one who never does wrong.'
  source:
    hi: वाल्मीकि रामायण, युद्धकाण्ड 101.36 (समीक्षित संस्करण)
    en: Valmiki Ramayana, Yuddha Kanda 101.36 (critical edition)
  edition: Baroda critical edition (GRETIL e-text), 6.101.36; 6.116.44 in one vulgate text
  context:
    hi: रावण के वध के बाद हनुमान अशोक वाटिका में सीता को विजय का समाचार देते हैं और उन्हें सताने वाली राक्षसियों को मारने की अनुमति माँगते हैं। सीता मना कर देती हैं। वे कहती हैं कि ये दासियाँ राजा की आज्ञा से बँधी थीं, और फिर यह बात कहती हैं।
    en: After Ravana’s death, Hanuman brings Sita the news in the Ashoka grove and asks permission to kill the guards who tormented her. Sita refuses. She points out that they were servants bound by their king’s orders, and then speaks these words.
reflection:
  hi: तुम्हारी कौन-सी गलती किसी ने फैलाई नहीं, जबकि वह फैला सकता था? क्या तुमने किसी और को वैसी छूट दी है?
  en: Which mistake of yours did someone choose not to spread? Have you given anyone else the same chance?
practice:
  hi: आज मुझे किसी को शर्मिंदा करने वाली कोई तस्वीर या बात आगे नहीं बढ़ानी है।
  en: Today I will pass on no picture or story that humiliates someone.
homeTask:
  hi: घर में किसी की पुरानी गलती का ताना देना छोड़ो, और उसे बता दो कि वह बात अब ख़त्म है।
  en: Tell someone at home that you will stop bringing up an old mistake of theirs, and keep to it.
questions:
  - key: q1
    prompt:
      hi: जोएल का मॉडल तोड़ने वाले को स्कूल सज़ा दे चुका है। अब उसके रोने का वीडियो फैलाना क्या होगा?
      en: The school has punished the boy who broke Joel’s model. What would spreading a video of him crying amount to?
    options:
      - hi: नुकसान की उचित भरपाई
        en: Fair payment for the damage
      - hi: सबके सामने अपमान करके बदला लेना
        en: Revenge through public humiliation
      - hi: दूसरों को ज़रूरी चेतावनी
        en: A necessary public warning
      - hi: स्कूल के फ़ैसले का पालन
        en: Enforcing the school’s decision
    correctIndex: 1
    explanation:
      hi: वीडियो से कुछ सुधरता नहीं। वह एक गलती को बरसों के अपमान में बदल देता।
      en: The video repairs nothing. It would turn one mistake into years of humiliation.
  - key: q2
    prompt:
      hi: सीता के शब्द “न कश्चिन्नापराध्यति” का क्या अर्थ है?
      en: What do Sita’s words “na kaścin nāparādhyati” mean?
    options:
      - hi: कोई अपराध दंड से नहीं बचता
        en: No offence escapes punishment
      - hi: ऐसा कोई नहीं जो गलती न करे
        en: There is no one who never errs
      - hi: किसी का कोई काम गलत नहीं होता
        en: Nothing anyone does is really wrong
      - hi: अपराधी का कोई मित्र नहीं होता
        en: A wrongdoer has no friends
    correctIndex: 1
    explanation:
      hi: दो निषेध मिलकर कहते हैं कि गलती सबसे होती है। सीता इसी को करुणा का कारण बताती हैं।
      en: The double negative says that everyone does wrong at times. Sita gives this as the reason for compassion.
  - key: q3
    prompt:
      hi: लंका की विजय के बाद सीता हनुमान को किन्हें दंड देने से रोकती हैं?
      en: After the victory in Lanka, whom does Sita stop Hanuman from punishing?
    options:
      - hi: रावण के बचे हुए मंत्रियों को
        en: Ravana’s surviving ministers
      - hi: युद्ध छोड़कर भागे हुए वानरों को
        en: The vanaras who fled the battle
      - hi: पकड़े गए गुप्तचरों को
        en: The captured spies
      - hi: पहरा देने वाली राक्षसियों को
        en: The women who guarded her
    correctIndex: 3
    explanation:
      hi: जिन्होंने स्वयं उन्हें सताया था, सीता उन्हीं के लिए करुणा माँगती हैं।
      en: Sita asks for compassion towards the very people who had tormented her.
  - key: q4
    prompt:
      hi: किसी ने तुम्हारा नुकसान किया है। किस कदम में जवाबदेही भी है और करुणा भी?
      en: Someone has damaged your property. Which response combines accountability with compassion?
    options:
      - hi: ऐसे रहना जैसे कुछ हुआ ही नहीं
        en: Behave as though nothing had happened
      - hi: भरपाई लेकर सबसे बहिष्कार करवाना
        en: Take payment, then get them shunned
      - hi: उसका भी उतना ही नुकसान करना
        en: Do them exactly equal damage
      - hi: भरपाई माँगना, पर अपमान न करना
        en: Seek repair without shaming them
    correctIndex: 3
    explanation:
      hi: करुणा गलती को नकारती नहीं। वह सुधार माँगती है और व्यक्ति की गरिमा बचाए रखती है।
      en: Compassion does not deny the wrong. It seeks repair and leaves the person their dignity.
