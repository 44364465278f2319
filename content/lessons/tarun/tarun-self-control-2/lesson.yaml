topicId: 6
order: 2
title:
  hi: लगाम किसके हाथ
  en: Who holds the reins
pictureDescription:
  hi: पहाड़ों की शाम में पेमा हाथ उठाकर अपनी सहेली को मना कर रही है।
  en: On an evening in the hills, Pema raises her hand to refuse her friend’s offer.
story:
  hi: |-
    विदाई की दावत के बाद वे छह लोग गंगटोक के ऊपर वाले मोड़ तक टहल आए थे। नीचे बत्तियाँ जलने लगी थीं। तभी डिकी ने जेब से सिगरेट की डिब्बी निकाली। “बारह साल की दोस्ती के नाम! सब एक-एक कश।”

    पेमा को लगता था कि ऐसे मौके पर मना करना आसान होगा, क्योंकि उसका मन ही नहीं करेगा। पर मन कर रहा था। आँखें उस डिब्बी पर थीं, कान सबकी हँसी पर। भीतर कोई जल्दी-जल्दी कह रहा था, एक से क्या होता है, यह शाम फिर नहीं आएगी।

    उसने ठंडी रेलिंग पकड़ी और एक साँस भर रुककर उस आवाज़ को सुना। मामा ने भी किसी दावत में एक कश से शुरू किया था। वे चार बार छोड़ चुके थे। उसने अपने से पूछा, यही चीज़ कल सुबह अकेले में मिले, तो क्या मैं लूँगी?

    “मैं नहीं,” उसने कहा।

    “आख़िरी दिन भी मॉनिटर ही रहेगी?” डिकी हँसी नहीं, सचमुच बुरा मान गई। घेरा ज़रा-सा खिसका और पेमा उसके बाहर हो गई। उस शाम की जो तस्वीर सबने लगाई, उसमें पाँच लोग हैं।

    उतरते समय जिज्ञासा अब भी साथ चल रही थी, और गला भी भरा था। पीछे से नोरबू आ मिला। कुछ दूर चुप चलकर बोला, “मुझे भी नहीं लेना था। बस मुँह से निकला नहीं।”
  en: |-
    After the farewell party, six of them walked up to the bend above Gangtok. The lights were coming on below. Then Diki took out a packet of cigarettes. “To twelve years together! One puff each.”

    Pema had always assumed that refusing would be easy, because she would not want to. But she did want to. Her eyes were on the packet and her ears on the laughter. Something inside was talking very fast. What harm is one? This evening will never come again.

    She held the cold railing and listened to it for one breath. Her uncle had started with one puff at a party. He had given up four times. She asked herself, if I were offered this tomorrow morning, alone, would I take it?

    “Not me,” she said.

    “Class monitor even on the last day?” Diki was really hurt. The circle shifted slightly, and Pema was outside it. The photograph that everyone posted that night has five people in it.

    Walking down, she was still curious, and her throat was tight. Norbu caught up with her. After a while he said, “I didn’t want it either. I just couldn’t get the words out.”
verse:
  devanagari: |-
    आत्मानं रथिनं विद्धि शरीरं रथमेव तु ।
    बुद्धिं तु सारथिं विद्धि मनः प्रग्रहमेव च ॥
    इन्द्रियाणि हयानाहुर्विषयांस्तेषु गोचरान् ।
    आत्मेन्द्रियमनोयुक्तं भोक्तेत्याहुर्मनीषिणः ॥
  translit: |-
    ātmānaṃ rathinaṃ viddhi śarīraṃ rathameva tu
    buddhiṃ tu sārathiṃ viddhi manaḥ pragrahameva ca
    indriyāṇi hayānāhurviṣayāṃsteṣu gocarān
    ātmendriyamanoyuktaṃ bhoktetyāhurmanīṣiṇaḥ
  wordMeanings:
    - word: आत्मानम्
      hi: आत्मा को
      en: the self
    - word: रथिनम्
      hi: रथ का स्वामी
      en: as the master of the chariot
    - word: विद्धि
      hi: जानो
      en: know
    - word: शरीरम्
      hi: शरीर को
      en: the body
    - word: रथम्
      hi: रथ
      en: as the chariot
    - word: एव
      hi: ही
      en: itself
    - word: तु
      hi: और
      en: and
    - word: बुद्धिम्
      hi: बुद्धि को
      en: the intellect
    - word: तु
      hi: और
      en: and
    - word: सारथिम्
      hi: सारथि
      en: as the charioteer
    - word: विद्धि
      hi: जानो
      en: know
    - word: मनः
      hi: मन को
      en: the mind
    - word: प्रग्रहम्
      hi: लगाम
      en: as the reins
    - word: एव
      hi: ही
      en: indeed
    - word: च
      hi: और
      en: and
    - word: इन्द्रियाणि
      hi: इन्द्रियों को
      en: the senses
    - word: हयान्
      hi: घोड़े
      en: the horses
    - word: आहुः
      hi: कहते हैं
      en: they call
    - word: विषयान्
      hi: विषयों को
      en: the objects of the senses
    - word: तेषु
      hi: उनके लिए
      en: for them
    - word: गोचरान्
      hi: विचरने के मार्ग
      en: the paths they range over
    - word: आत्मेन्द्रियमनोयुक्तम्
      hi: शरीर, इन्द्रियों और मन से युक्त (आत्मा) को
      en: (the self) joined with body, senses and mind
    - word: भोक्ता
      hi: भोक्ता, अनुभव करने वाला
      en: the experiencer
    - word: इति
      hi: ऐसा
      en: thus
    - word: आहुः
      hi: कहते हैं
      en: say
    - word: मनीषिणः
      hi: ज्ञानी लोग
      en: the wise
  meaning:
    hi: 'यम नचिकेता से कहते हैं: आत्मा को रथ का स्वामी और शरीर को रथ जानो; बुद्धि को सारथि और मन को लगाम जानो। इन्द्रियाँ घोड़े कही गई हैं और विषय उनके मार्ग। शरीर, इन्द्रियों और मन से युक्त आत्मा को ज्ञानी लोग भोक्ता कहते हैं।'
    en: 'Yama tells Nachiketa: Know the self as the master of a chariot and the body as the chariot; know the intellect as the charioteer and the mind as the reins. The senses are called the horses, and their objects the paths they run on. The self, joined with body, senses and mind, the wise call the experiencer.'
  source:
    hi: कठोपनिषद् 1.3.3–4
    en: Katha Upanishad 1.3.3–4
  edition: Traditional adhyaya.valli.verse numbering; 3.3–4 in the e-text, which counts the vallis continuously
  context:
    hi: कठोपनिषद् में बालक नचिकेता यम से पूछता है कि मृत्यु के बाद क्या रहता है। यम पहले धन, लंबी आयु और भोगों का लालच देते हैं, जिसे वह ठुकरा देता है। रथ का रूपक उसके बाद की शिक्षा में आता है। आगे कहा गया है कि विवेकी की इंद्रियाँ सधे घोड़ों की तरह वश में रहती हैं।
    en: In the Katha Upanishad, the boy Nachiketa asks Yama what remains after death. Yama first tempts him with wealth, long life and pleasures, which he refuses. The chariot image comes in the teaching that follows. The next verses say that a discerning person’s senses obey like well-trained horses.
reflection:
  hi: कौन-सा काम तुम दोस्तों के बीच कर लेते हो, जो अकेले में कभी न चुनते? उस समय लगाम किसके हाथ होती है?
  en: What do you do among friends that you would never choose alone? Who holds the reins at that moment?
practice:
  hi: आज मुझे मना करने का अपना एक वाक्य तैयार करना है और उसे बोलकर देखना है।
  en: Today I will prepare one sentence for saying no, and practise it aloud.
homeTask:
  hi: घर के किसी बड़े के साथ तय करो कि किसी असहज जगह से निकलना हो, तो उन्हें क्या संदेश भेजोगे।
  en: Agree with an adult at home on a message you can send when you need to leave an uncomfortable situation.
questions:
  - key: q1
    prompt:
      hi: पेमा का मन सिगरेट आज़माने को करता है, फिर भी वह सोचकर मना कर देती है। इससे संयम के बारे में क्या पता चलता है?
      en: Pema is tempted to try a cigarette, but thinks and refuses. What does this show about self-control?
    options:
      - hi: संयमी व्यक्ति को इच्छा होती ही नहीं
        en: Disciplined people never feel tempted
      - hi: संयम के लिए दोस्तों से दूर रहना ज़रूरी है
        en: It requires living without friends
      - hi: इच्छा रहते हुए भी विवेक चुन सकता है
        en: Judgement can overrule a live urge
      - hi: सही फ़ैसले से कभी दुख नहीं होता
        en: A right choice is never painful
    correctIndex: 2
    explanation:
      hi: घोड़े खींचते रहते हैं। संयम यह है कि दिशा सारथि तय करे।
      en: The horses still pull. Self-control means that the charioteer chooses the direction.
  - key: q2
    prompt:
      hi: कठोपनिषद् के रथ के रूपक में सारथि कौन है?
      en: In the Katha Upanishad’s image of the chariot, what is the charioteer?
    options:
      - hi: मन
        en: The mind
      - hi: बुद्धि
        en: The intellect
      - hi: शरीर
        en: The physical body
      - hi: आत्मा
        en: The self
    correctIndex: 1
    explanation:
      hi: “बुद्धिं तु सारथिं विद्धि”। आत्मा रथ का स्वामी है, शरीर रथ और मन लगाम।
      en: “Buddhiṃ tu sārathiṃ viddhi”. The self is the master, the body the chariot and the mind the reins.
  - key: q3
    prompt:
      hi: यम नचिकेता को समझाते हुए इंद्रियों की तुलना किससे करते हैं?
      en: Teaching Nachiketa, to what does Yama compare the senses?
    options:
      - hi: पहियों से
        en: Wheels
      - hi: लगाम से
        en: Reins
      - hi: घोड़ों से
        en: Horses
      - hi: रास्तों से
        en: Roadways
    correctIndex: 2
    explanation:
      hi: “इन्द्रियाणि हयानाहुः”। इंद्रियों में वेग है, पर उन्हें दिशा चाहिए।
      en: '“Indriyāṇi hayān āhuḥ”: the senses have power, but need direction.'
  - key: q4
    prompt:
      hi: दोस्त बिना लाइसेंस बाइक दौड़ाने को उकसा रहे हैं। कौन-सा विचार सारथि, यानी बुद्धि, का है?
      en: Friends dare you to race a motorbike without a licence. Which thought comes from the charioteer, the intellect?
    options:
      - hi: “सब देख रहे हैं, अब पीछे नहीं हट सकते।”
        en: “Everyone is watching, so I can’t back out.”
      - hi: “बस एक बार करने से कभी कुछ नहीं बिगड़ता।”
        en: “Nothing goes wrong if it’s just once.”
      - hi: “अभी कर लो, सोचना बाद में।”
        en: “Do it now and think later.”
      - hi: “मन तो है, पर किसी को चोट लग सकती है।”
        en: “I want to, but someone could be hurt.”
    correctIndex: 3
    explanation:
      hi: बुद्धि इच्छा को पहचानती है और परिणाम भी देखती है। बाकी विचार इच्छा के बहाने हैं।
      en: The intellect admits the urge and also sees the consequences. The other thoughts are the urge’s excuses.
