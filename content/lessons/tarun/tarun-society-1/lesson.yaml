topicId: 8
order: 1
title:
  hi: चालीस हज़ार रुपये
  en: Forty thousand rupees
pictureDescription:
  hi: स्कूल के बरामदे में शहाना नए नल से बोतल भरती एक छोटी छात्रा को देख रही है।
  en: In the school veranda, Shahana watches a younger pupil fill a bottle at the new taps.
story:
  hi: |-
    शहाना आठवीं से एक ही सपना देख रही थी, स्कूल के मैदान में संगीत की रात। अब वह कोझिकोड के उस स्कूल की छात्र प्रमुख थी, और परिषद के पास चालीस हज़ार रुपये थे। उसके दोस्तों का बैंड, जिसने चुनाव में उसके पोस्टर चिपकाए थे, अभ्यास शुरू कर चुका था।

    सुझाव पेटी उसने बस रस्म निभाने के लिए खोली। चार सौ पर्चियों में से तीन सौ दस पर एक ही माँग थी, पुराने भवन में पीने का पानी। शहाना की कक्षा नए भवन में थी, कूलर के बगल में।

    अगले दिन वह आधी छुट्टी में उधर गई। एक नल था और साठ बच्चे। घंटी बजी, तो छठी की एक लड़की खाली बोतल लिए लौट गई। “रोज़ का है, दीदी। घर जाकर पी लेती हूँ।”

    प्रधानाचार्य ने बताया कि मरम्मत का पैसा अगले साल आएगा। “यह तो स्कूल का काम है,” बैंड का निहाल बोला। “और पर्चियाँ तेरे सिवा किसने गिनी हैं?” उसकी पहली बात सही थी। दूसरी पर शहाना रात भर जागी।

    सुबह उसने पूरी गिनती सूचना पट्ट पर लगा दी। परिषद में वोट बराबर रहे, और उसका निर्णायक वोट नलों को गया। बैंड ने उसे अपने ग्रुप से निकाल दिया।

    संगीत की रात नहीं हुई। स्कूल के आख़िरी दिन वह पुराने भवन से गुज़री। वही लड़की बोतल भर रही थी। उसने शहाना को पहचाना भी नहीं।
  en: |-
    Since class eight, Shahana had dreamed of a music night on the school field. Now she was school leader in Kozhikode, and the council had forty thousand rupees. Her friends’ band, who had put up her election posters, were already rehearsing.

    She opened the suggestion box as a formality. Of four hundred slips, three hundred and ten asked for drinking water in the old block. Her own classroom was in the new block, beside the cooler.

    She went over at break. There was one tap for sixty children. When the bell rang, a small girl turned back with an empty bottle. “It’s all right. I drink when I get home.”

    The principal said that repair money would come next year. “It’s the school’s job,” said Nihal from the band. “Anyway, who has counted the slips except you?” His first point was fair. His second kept her awake.

    In the morning she pinned the full count on the noticeboard. The council split evenly, and her casting vote went to the taps. The band removed her from their group.

    There was no music night. On her last day she passed the old block. The same girl was filling her bottle, and did not even recognise her.
verse:
  devanagari: |-
    प्रजासुखे सुखं राज्ञः प्रजानां च हिते हितम् ।
    नात्मप्रियं हितं राज्ञः प्रजानां तु प्रियं हितम् ॥
  translit: |-
    prajāsukhe sukhaṃ rājñaḥ prajānāṃ ca hite hitam
    nātmapriyaṃ hitaṃ rājñaḥ prajānāṃ tu priyaṃ hitam
  wordMeanings:
    - word: प्रजासुखे
      hi: प्रजा के सुख में
      en: in the people's happiness
    - word: सुखम्
      hi: सुख
      en: the happiness
    - word: राज्ञः
      hi: राजा का
      en: of the ruler
    - word: प्रजानाम्
      hi: प्रजा के
      en: of the people
    - word: च
      hi: और
      en: and
    - word: हिते
      hi: हित में
      en: in the welfare
    - word: हितम्
      hi: हित
      en: (the ruler's) welfare
    - word: न
      hi: नहीं
      en: not
    - word: आत्मप्रियम्
      hi: जो अपने को प्रिय हो
      en: what pleases oneself
    - word: हितम्
      hi: हित
      en: the good
    - word: राज्ञः
      hi: राजा का
      en: of the ruler
    - word: प्रजानाम्
      hi: प्रजा को
      en: to the people
    - word: तु
      hi: बल्कि
      en: but
    - word: प्रियम्
      hi: जो प्रिय हो
      en: what is dear
    - word: हितम्
      hi: (वही) हित है
      en: is the good
  meaning:
    hi: प्रजा के सुख में ही शासक का सुख है और प्रजा के हित में ही उसका हित। शासक का हित उसमें नहीं जो स्वयं उसे प्रिय हो, बल्कि उसमें है जो प्रजा को प्रिय हो।
    en: A ruler's happiness lies in the happiness of the people, and a ruler's welfare in their welfare. The ruler's good is not what pleases the ruler, but what is dear to the people.
  source:
    hi: कौटिल्य, अर्थशास्त्र 1.19.34
    en: Kautilya, Arthashastra 1.19.34
  edition: R. P. Kangle's critical edition
  context:
    hi: कौटिल्य का अर्थशास्त्र शासन चलाने का ग्रंथ है। यह श्लोक उसके पहले अधिकरण के उस अध्याय में है जो राजा की दिनचर्या और कर्तव्य बताता है। वही अध्याय कहता है कि काम लेकर आए लोगों को द्वार पर प्रतीक्षा न करवाई जाए और ज़रूरी मामले टाले न जाएँ।
    en: Kautilya’s Arthashastra is a treatise on government. This verse is in its first book, in the chapter on a king’s timetable and duties. The same chapter says that petitioners must not be kept waiting at the door, and that urgent matters must not be put off.
reflection:
  hi: जहाँ फ़ैसला तुम्हारे हाथ में होता है, वहाँ क्या तुम अपनी पसंद को ही सबकी पसंद मान लेते हो? किससे पूछना रह जाता है?
  en: When a decision is yours, do you assume that what you like is what everyone wants? Whom do you forget to ask?
practice:
  hi: आज मुझे किसी साझे फ़ैसले से पहले उसकी राय पूछनी है जो सबसे कम बोलता है।
  en: Today, before a shared decision, I will ask the person who speaks least.
homeTask:
  hi: घर के एक छोटे फ़ैसले पर सबकी राय लो और वह चुनो जो सबके काम का हो।
  en: Ask everyone’s view on one small household decision, and choose what serves them all.
questions:
  - key: q1
    prompt:
      hi: छात्र प्रमुख शहाना संगीत की रात चाहती है, पर ज़्यादातर पर्चियाँ पीने का पानी माँगती हैं। गिनती सबको बताना क्यों ज़रूरी है?
      en: School leader Shahana wants a concert, but most suggestion slips ask for drinking water. Why should she publish the count?
    options:
      - hi: कोष सबका है, सो जानकारी भी सबकी है
        en: The fund belongs to all the students
      - hi: इससे दोष दूसरों पर डाला जा सकेगा
        en: It lets her shift the blame to others
      - hi: इससे दोस्त ज़रूर मान जाएँगे
        en: It is sure to win her friends over
      - hi: इससे उसे ख़ुद कोई फ़ैसला नहीं करना पड़ेगा
        en: It saves her from having to decide
    correctIndex: 0
    explanation:
      hi: पद और पैसा उसे विद्यार्थियों के लिए सौंपे गए हैं। उनकी माँग छिपाना उस भरोसे को तोड़ता।
      en: She holds the office and the money for the students. Hiding their request would break that trust.
  - key: q2
    prompt:
      hi: कौटिल्य के अनुसार शासक का सुख किसमें है?
      en: According to Kautilya, where does a ruler’s happiness lie?
    options:
      - hi: भरे हुए राजकोष में
        en: In a well-filled treasury
      - hi: राज्य के विस्तार में
        en: In the growth of the kingdom
      - hi: प्रजा के सुख में
        en: In the people’s happiness
      - hi: मंत्रियों की प्रशंसा में
        en: In the ministers’ praise
    correctIndex: 2
    explanation:
      hi: “प्रजासुखे सुखं राज्ञः”। शासक का सुख और हित प्रजा के सुख और हित से अलग नहीं है।
      en: '“Prajāsukhe sukhaṃ rājñaḥ”: a ruler’s happiness and welfare lie in those of the people.'
  - key: q3
    prompt:
      hi: “नात्मप्रियं हितं राज्ञः” नेता को किस भूल से सावधान करता है?
      en: Against which mistake does “nātmapriyaṃ hitaṃ rājñaḥ” warn a leader?
    options:
      - hi: सलाहकारों से बहुत ज़्यादा राय लेना
        en: Consulting too many advisers
      - hi: अपनी भूल सबके सामने मानना
        en: Admitting an error in public
      - hi: दूसरों को ज़िम्मेदारी सौंपना
        en: Handing responsibility to other people
      - hi: अपनी पसंद को ही हित मान लेना
        en: Taking what pleases them as good
    correctIndex: 3
    explanation:
      hi: आत्मप्रिय वह है जो ख़ुद को अच्छा लगे। कौटिल्य उसे शासक के हित की कसौटी नहीं मानते।
      en: Atmapriya is what pleases oneself. Kautilya rejects it as the measure of a ruler’s good.
  - key: q4
    prompt:
      hi: तुम कप्तान हो और टीम को थोड़ा पैसा मिला है। ख़र्च तय करने का सबसे अच्छा तरीका क्या है?
      en: You are captain, and the team has a small grant. How should you decide what to buy?
    options:
      - hi: अपने समर्थकों की पसंद देखकर
        en: Reward those who backed you
      - hi: जो तस्वीरों में सबसे अच्छा दिखे, वह लेकर
        en: Pick what looks best in photographs
      - hi: पहले अपना सामान बदलकर
        en: Replace your own kit first
      - hi: सब खिलाड़ियों की ज़रूरत पूछकर
        en: Find out what all the players need most
    correctIndex: 3
    explanation:
      hi: कप्तान पूरी टीम के लिए चुनता है, उनके लिए भी जो उसके क़रीबी नहीं हैं।
      en: A captain chooses for the whole team, including those outside their own circle.
