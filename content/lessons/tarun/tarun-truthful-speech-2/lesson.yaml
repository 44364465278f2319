topicId: 1
order: 2
title:
  hi: तालियों के बाद
  en: After the applause
pictureDescription:
  hi: मंच के पास फ़ातिमा ऐन मारिया को उसके भाषण का गलत आँकड़ा दिखा रही है।
  en: Beside the stage, Fathima shows Ann Maria the wrong figure in her speech.
story:
  hi: |-
    “ट्रॉफ़ी पक्की है!” आख़िरी रिहर्सल के बाद सबने यही कहा। कोच्चि में ज़िले का वाद-विवाद एक घंटे में शुरू होना था। बस फ़ातिमा ने ताली नहीं बजाई।

    सबके जाने पर वह एक काग़ज़ लेकर आई। “तेरा सत्तर प्रतिशत वाला आँकड़ा गलत है। मुझे मूल रिपोर्ट अभी मिली। उसमें सत्रह लिखा है।”

    ऐन मारिया का पूरा भाषण उसी आँकड़े पर टिका था। “टीम में तेरी जगह मुझे लिया, इसीलिए कह रही है न?”

    फ़ातिमा का चेहरा उतर गया। “मुझे पता था, तू यही सोचेगी। इसीलिए दस मिनट से हिम्मत जुटा रही थी।” वह काग़ज़ थमाकर चली गई।

    ऐन मारिया ने उसे मोड़ा, खोला, फिर पढ़ा। सत्रह। निर्णायक शायद ही जाँचते। और मान लो, फ़ातिमा सचमुच जलती हो, तो क्या उससे सत्रह सत्तर हो जाता? सीढ़ियों पर बैठकर उसने अपना सबसे दमदार हिस्सा काट दिया। नया हिस्सा याद करने का समय नहीं बचा था। मंच पर वह दो बार अटकी और चौथे स्थान पर रही।

    लौटती नाव में साथी कहते रहे कि निर्णायकों ने पक्षपात किया है। सुनना अच्छा लग रहा था। फिर भी वह उठी और फ़ातिमा के पास जा बैठी। “मैंने बहुत घटिया बात कही थी। माफ़ कर दे। अब बता, और कहाँ कमी थी?”
  en: |-
    “The trophy is ours!” everyone said after the last rehearsal. The district debate in Kochi was an hour away. Only Fathima had not clapped.

    When the others left, she came over with a printout. “Your seventy per cent is wrong. I just found the original report. It says seventeen.”

    Ann Maria’s whole speech stood on that figure. “This is because they picked me instead of you, isn’t it?”

    Fathima’s face fell. “I knew you would think that. It took me ten minutes to find the courage.” She handed over the page and went.

    Ann Maria folded it, unfolded it, and read it. Seventeen. The judges would hardly check. And suppose Fathima really was jealous. Would that turn seventeen into seventy? She sat on the stairs and crossed out her strongest passage. There was no time to learn the new one. On stage she stumbled twice, and she came fourth.

    On the ferry home, her teammates kept saying that the judges had been biased. It was pleasant to hear. She listened for a while, then got up and sat beside Fathima. “That was a cheap thing I said. I’m sorry. Now tell me, what else was weak?”
verse:
  devanagari: |-
    सुलभाः पुरुषा राजन् सततं प्रियवादिनः ।
    अप्रियस्य च पथ्यस्य वक्ता श्रोता च दुर्लभः ॥
  translit: |-
    sulabhāḥ puruṣā rājan satataṃ priyavādinaḥ
    apriyasya ca pathyasya vaktā śrotā ca durlabhaḥ
  wordMeanings:
    - word: सुलभाः
      hi: आसानी से मिलने वाले
      en: easy to find
    - word: पुरुषाः
      hi: लोग
      en: people
    - word: राजन्
      hi: हे राजा
      en: O king
    - word: सततम्
      hi: सदा
      en: always
    - word: प्रियवादिनः
      hi: मनभाती बात कहने वाले
      en: who say pleasing things
    - word: अप्रियस्य
      hi: अप्रिय बात का
      en: of what is unwelcome
    - word: च
      hi: किंतु
      en: but
    - word: पथ्यस्य
      hi: हितकारी बात का
      en: of what is beneficial
    - word: वक्ता
      hi: कहने वाला
      en: a speaker
    - word: श्रोता
      hi: सुनने वाला
      en: a listener
    - word: च
      hi: और
      en: and
    - word: दुर्लभः
      hi: कठिनाई से मिलने वाला
      en: rare
  meaning:
    hi: 'मारीच रावण से कहता है: हे राजा, सदा मनभाती बातें कहने वाले लोग आसानी से मिल जाते हैं; पर जो बात अप्रिय होकर भी हितकारी हो, उसे कहने वाला भी दुर्लभ है और सुनने वाला भी।'
    en: 'Maricha tells Ravana: O king, people who always say pleasing things are easy to find. But when words are unwelcome yet beneficial, one who will speak them is rare, and so is one who will listen.'
  source:
    hi: वाल्मीकि रामायण, अरण्यकाण्ड 37.2
    en: Valmiki Ramayana, Aranya Kanda 37.2
  edition: Vulgate numbering; 3.35.2 in the Baroda critical edition
  context:
    hi: अरण्यकाण्ड में रावण सीता के हरण के लिए मारीच से सहायता माँगता है। राम का बल देख चुका मारीच इन्हीं शब्दों से उसे समझाना शुरू करता है। रावण सलाह ठुकरा देता है और मृत्यु की धमकी देकर उसे स्वर्णमृग बनने पर विवश करता है।
    en: In the Aranya Kanda, Ravana asks Maricha to help him abduct Sita. Maricha, who has felt Rama’s strength, begins his warning with these words. Ravana rejects the advice and, by threatening to kill him, forces him to become the golden deer.
reflection:
  hi: तुम्हें अप्रिय सच कौन बता सकता है? पिछली बार उसने बताया, तो तुमने बात को परखा था या उसकी नीयत को?
  en: Who is able to tell you an unwelcome truth? The last time they did, did you examine the point or their motive?
practice:
  hi: आज मुझे किसी से अपने काम की एक कमी पूछनी है और बिना सफ़ाई दिए पूरी बात सुननी है।
  en: Today I will ask someone for one weakness in my work, and hear them out without defending myself.
homeTask:
  hi: घर के किसी सदस्य से अपनी एक सुधारने लायक आदत पूछो और बिना टोके सुनो।
  en: Ask a family member for one habit you could improve, and listen without interrupting.
questions:
  - key: q1
    prompt:
      hi: ऐन मारिया को लगता है कि उसका आँकड़ा गलत बताने वाली सहेली उससे जलती है। आँकड़े का फ़ैसला किससे होना चाहिए?
      en: Ann Maria suspects that the friend who disputes her statistic is jealous. What should settle the matter?
    options:
      - hi: टोकने वाली सहेली की नीयत से
        en: What the friend’s motive is
      - hi: मूल रिपोर्ट में सचमुच लिखी बात से
        en: What the original report really says
      - hi: बाकी साथियों की राय से
        en: What most of her teammates think
      - hi: पकड़े जाने की संभावना से
        en: Whether the judges will check
    correctIndex: 1
    explanation:
      hi: कहने वाले की नीयत से तथ्य नहीं बदलता। उसे स्रोत से ही जाँचा जा सकता है।
      en: A speaker’s motive does not change a fact. Only the source can confirm it.
  - key: q2
    prompt:
      hi: “सुलभाः पुरुषा राजन् सततं प्रियवादिनः”, रामायण में यह कौन किससे कहता है?
      en: “Sulabhāḥ puruṣā rājan” says that flatterers are easy to find. In the Ramayana, who warns whom with these words?
    options:
      - hi: सुमंत्र दशरथ से
        en: Sumantra warns Dasharatha
      - hi: हनुमान सुग्रीव से
        en: Hanuman warns Sugriva
      - hi: तारा बाली से
        en: Tara warns Vali
      - hi: मारीच रावण से
        en: Maricha warns Ravana
    correctIndex: 3
    explanation:
      hi: मारीच यह कहकर रावण को सीता के हरण से रोकना चाहता है, पर रावण नहीं सुनता।
      en: Maricha says it to turn Ravana from abducting Sita, but Ravana will not listen.
  - key: q3
    prompt:
      hi: मारीच के अनुसार अप्रिय पर हितकारी बात के मामले में कौन दुर्लभ है?
      en: When words are unwelcome but beneficial, who does Maricha say is rare?
    options:
      - hi: कहने वाला, पर सुनने वाला नहीं
        en: The speaker, but not the listener
      - hi: सुनने वाला, पर कहने वाला नहीं
        en: The listener, but not the speaker
      - hi: कहने वाला और सुनने वाला, दोनों
        en: Both the speaker and the listener
      - hi: उसे याद रखकर आगे सुनाने वाला
        en: The one who remembers to repeat them
    correctIndex: 2
    explanation:
      hi: “वक्ता श्रोता च दुर्लभः”। ऐसी बात कहने में भी साहस लगता है और सुनने में भी।
      en: '“Vaktā śrotā ca durlabhaḥ”: it takes courage to say such words, and courage to hear them.'
  - key: q4
    prompt:
      hi: दोस्त कल आवेदन भेजेगा। उसे अपने निबंध पर गर्व है, पर उसमें बड़ी भूल है। उसका हित किसमें है?
      en: A friend is proud of the essay he will submit tomorrow, but it has a serious error. What serves him best?
    options:
      - hi: आज ही अकेले में भूल बताना
        en: Telling him privately today
      - hi: भेज देने के बाद भूल बताना
        en: Telling him once it is sent
      - hi: तारीफ़ करके हौसला बनाए रखना
        en: Praising it to keep him confident
      - hi: ग्रुप में भूल पर राय माँगना
        en: Asking the group about his error
    correctIndex: 0
    explanation:
      hi: अप्रिय बात तभी हितकारी है जब वह समय रहते और सम्मान के साथ कही जाए।
      en: Unwelcome words help when they come in time and leave a person’s dignity intact.
