topicId: 5
order: 2
title:
  hi: छिपा हुआ दुश्मन
  en: The hidden enemy
pictureDescription:
  hi: ज़ैद मेज़ पर पवनचक्की का मॉडल बना रहा है और अम्मी सिले हुए कपड़े लिए उसे देख रही हैं।
  en: Zaid builds a model windmill at the table while Ammi looks on, holding the clothes she has sewn.
story:
  hi: |-
    “कल बनाऊँगा।” भोपाल का ज़ैद दो हफ़्ते से पवनचक्की के मॉडल के बारे में यही कह रहा था। कभी गरमी ज़्यादा थी, कभी गोंद दूर रखा था।

    अम्मी ने सिलाई मशीन रोकी। “कोई तो है, जो तुम्हें रोक रहा है। मैं हूँ?” “नहीं।” “गोंद?” “नहीं।” “तो ढूँढो। मेरे पास भी रोज़ आता है। कहता है, लेट जाओ, कुरता कल सिल लेना।”

    ज़ैद लेटा-लेटा सोचता रहा। तभी भीतर से आवाज़ आई, “कल ढूँढ लेना।” वह उछल पड़ा। “अम्मी, पकड़ लिया! यह तो मेरे अंदर ही है!” उसने घड़ी सामने रखी और बीस मिनट गत्ता काटा। अगले दिन फिर बीस मिनट।

    रंग करने का समय नहीं बचा, पर प्रदर्शनी में पवनचक्की खूब घूमी। वह आवाज़ अब भी आती है। ज़ैद कहता है, “तुमसे कल बात करूँगा।”
  en: |-
    “Tomorrow.” For two weeks, that was all Zaid had said about his model windmill. Either Bhopal was too hot, or the glue was too far away.

    Ammi stopped her sewing machine. “Somebody is holding you back. Is it me?” “No.” “The glue?” “No.” “Then find him. He visits me too. He says, lie down, stitch that kurta tomorrow.”

    Zaid lay there, wondering. “Find him tomorrow,” said a little voice. He jumped up. “Ammi, I’ve caught him! He’s inside me!” He set the clock and cut cardboard for twenty minutes. Next day, he did twenty more.

    There was no time left to paint it, but at the exhibition the blades spun beautifully. The voice still comes. Zaid tells it, “I’ll talk to you tomorrow.”
verse:
  devanagari: |-
    आलस्यं हि मनुष्याणां शरीरस्थो महान् रिपुः ।
    नास्त्युद्यमसमो बन्धुः कृत्वा यं नावसीदति ॥
  translit: |-
    ālasyaṃ hi manuṣyāṇāṃ śarīrastho mahān ripuḥ
    nāstyudyamasamo bandhuḥ kṛtvā yaṃ nāvasīdati
  wordMeanings:
    - word: आलस्यम्
      hi: आलस
      en: laziness
    - word: हि
      hi: सचमुच
      en: truly
    - word: मनुष्याणाम्
      hi: मनुष्यों का
      en: of people
    - word: शरीरस्थः
      hi: शरीर में रहने वाला
      en: living in the body
    - word: महान्
      hi: बड़ा
      en: great
    - word: रिपुः
      hi: शत्रु
      en: enemy
    - word: न
      hi: नहीं
      en: not
    - word: अस्ति
      hi: है
      en: there is
    - word: उद्यमसमः
      hi: परिश्रम के समान
      en: equal to effort
    - word: बन्धुः
      hi: मित्र
      en: a friend
    - word: कृत्वा
      hi: करके
      en: having made
    - word: यम्
      hi: जिसे (परिश्रम को)
      en: which (effort)
    - word: न
      hi: नहीं
      en: not
    - word: अवसीदति
      hi: दुखी होता है
      en: one comes to grief
  meaning:
    hi: आलस मनुष्य का बड़ा शत्रु है, जो उसके अपने शरीर में रहता है। परिश्रम जैसा कोई मित्र नहीं; परिश्रम करने वाला दुखी नहीं होता।
    en: 'Laziness is a great enemy that lives inside our own body. There is no friend like effort: whoever makes the effort does not come to grief.'
  source:
    hi: भर्तृहरि, नीतिशतक 86
    en: Bhartrihari, Nitishataka 86
  edition: M. R. Kale's edition (1902); 87 in some editions, and among the supplementary verses in others
practice:
  hi: आज मुझे उस काम को बीस मिनट देने हैं, जो कल पर टलता आ रहा है।
  en: Today I will give twenty minutes to a job I keep putting off.
homeTask:
  hi: कोई टला हुआ काम चुनो और घड़ी देखकर बीस मिनट उसे करो।
  en: Pick a job you have put off, and work on it for twenty minutes by the clock.
questions:
  - key: q1
    prompt:
      hi: ज़ैद के पास मॉडल बनाने का समय भी है, सामान भी। फिर भी वह रोज़ “कल” कहता है। उसे असल में कौन रोक रहा है?
      en: Zaid has the time and everything he needs for his model, yet keeps saying “tomorrow”. What is really stopping him?
    options:
      - hi: समय की कमी
        en: A shortage of time
      - hi: गोंद की कमी
        en: A shortage of glue
      - hi: उसका अपना आलस
        en: His own laziness
      - hi: उसकी खराब किस्मत
        en: His bad luck
    correctIndex: 2
    explanation:
      hi: कमी किसी चीज़ की नहीं है। “कल” कहने वाला आलस उसके भीतर है।
      en: Nothing is lacking. The voice saying tomorrow is his own laziness.
  - key: q2
    prompt:
      hi: आलस को “शरीरस्थो महान् रिपुः” कहा गया है। इसका क्या अर्थ है?
      en: Laziness is called “śarīrastho mahān ripuḥ”. What does that mean?
    options:
      - hi: शरीर का सच्चा पहरेदार
        en: The body’s faithful guard
      - hi: शरीर में बैठा बड़ा शत्रु
        en: A great enemy within the body
      - hi: शरीर को मिला बड़ा आराम
        en: A long rest for the body
      - hi: घर आया बिन बुलाया मेहमान
        en: An uninvited house guest
    correctIndex: 1
    explanation:
      hi: रिपु यानी शत्रु और शरीरस्थ यानी शरीर में रहने वाला।
      en: Ripu is an enemy, and śarīrastha means living in the body.
  - key: q3
    prompt:
      hi: “नास्त्युद्यमसमो बन्धुः” के अनुसार सबसे अच्छा मित्र कौन है?
      en: By “nāstyudyamasamo bandhuḥ”, what is our best friend?
    options:
      - hi: परिश्रम
        en: Effort
      - hi: भाग्य
        en: Luck
      - hi: आराम
        en: Comfort
      - hi: धन
        en: Wealth
    correctIndex: 0
    explanation:
      hi: उद्यम यानी परिश्रम। उसके समान कोई बंधु नहीं।
      en: Udyama is effort, and no friend equals it.
  - key: q4
    prompt:
      hi: बिखरी अलमारी जमाने का काम बहुत बड़ा लग रहा है। आलस को कैसे हराएँ?
      en: Tidying your cupboard feels like a huge job. How do you beat laziness?
    options:
      - hi: मन बनने का इंतज़ार करके
        en: Wait until you feel like it
      - hi: छुट्टियों तक टालकर
        en: Leave it for the holidays
      - hi: उसका दरवाज़ा बंद रखकर
        en: Keep its door firmly shut
      - hi: अभी एक कोने से शुरू करके
        en: Start on one corner now
    correctIndex: 3
    explanation:
      hi: छोटी शुरुआत कर देने से बड़ा काम आसान लगने लगता है।
      en: A small start makes a big job feel possible.
