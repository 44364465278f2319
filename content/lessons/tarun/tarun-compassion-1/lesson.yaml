topicId: 2
order: 1
title:
  hi: एक गलियारा, चार दरवाज़े
  en: One corridor, four doors
pictureDescription:
  hi: छात्रावास के कमरे में नंदिनी उदास सना के लिए खाने की थाली लाई है।
  en: In a hostel room, Nandini brings a plate of food to a downcast Sana.
story:
  hi: |-
    कोटा के छात्रावास में नतीजा दोपहर को आया। नंदिनी का चयन छह अंकों से रह गया था। वह बस अपने कमरे तक पहुँचकर घर फ़ोन करना चाहती थी, पर रास्ते में चार दरवाज़े पड़ते थे।

    पहले में ऋचा लड्डू बाँट रही थी। दोनों ने एक ही नोट्स से पढ़ा था। नंदिनी के भीतर कुछ जल उठा। फिर भी वह रुकी। “तूने सच में मेहनत की थी,” उसने कहा। लड्डू मुश्किल से गले उतरा।

    दूसरे से आवाज़ आई, “हमारी डॉक्टर साहिबा का क्या हुआ?” नंदिनी को उस लड़की के अंक मालूम थे, और करारा जवाब तैयार था। उसने साँस छोड़ी और आगे बढ़ गई।

    तीसरे में मरियम अपनी किताबें किसी जूनियर के लिए बाँध रही थी। “कितना अच्छा सोचा तूने,” नंदिनी बोली, और इस बार मुस्कान अपने आप आई।

    चौथा दरवाज़ा सना का था। उसका यह दूसरा प्रयास था, और उसने सुबह से कुछ नहीं खाया था। नंदिनी का अपना रोना गले में अटका था। वह मेस से थाली लाई, वार्डन दीदी को ख़बर की, और सना की माँ से बात होने तक उसके पास बैठी रही।

    घर फ़ोन करते-करते रात हो गई। “नहीं हुआ, पापा,” उसने कहा और खुलकर रोई। छह अंक अब भी दुख रहे थे, पर अब सिर्फ़ वही दुख रहे थे।
  en: |-
    The results reached the Kota hostel at noon. Nandini had missed selection by six marks. She wanted only to reach her room and ring home, but there were four doors on the way.

    At the first, Richa was handing out laddus. They had studied from the same notes. Something burned in Nandini, but she stopped. “You really worked for this,” she said. The laddu was hard to swallow.

    From the second came a voice. “And what happened to our great doctor?” Nandini knew that girl’s marks, and had a cutting answer ready. She breathed out and walked on.

    Behind the third, Mariam was tying up her books for a junior. “What a good idea,” said Nandini, and this time the smile came by itself.

    The fourth was Sana’s. It had been her second attempt, and she had eaten nothing all day. Nandini’s own tears were still waiting. She fetched a plate from the mess, told the warden, and stayed until Sana had spoken to her mother.

    It was dark when she finally rang home. “I didn’t get in, Papa,” she said, and cried properly. The six marks still hurt. But now they were the only thing that did.
verse:
  devanagari: |-
    मैत्रीकरुणामुदितोपेक्षाणां सुखदुःखपुण्यापुण्यविषयाणां
    भावनातश्चित्तप्रसादनम् ॥
  translit: |-
    maitrīkaruṇāmuditopekṣāṇāṃ sukhaduḥkhapuṇyāpuṇyaviṣayāṇāṃ
    bhāvanātaścittaprasādanam
  wordMeanings:
    - word: मैत्री-करुणा-मुदिता-उपेक्षाणाम्
      hi: मित्रता, करुणा, प्रसन्नता और तटस्थता की
      en: of friendliness, compassion, gladness and equanimity
    - word: सुख-दुःख-पुण्य-अपुण्य-विषयाणाम्
      hi: जिनके विषय क्रमशः सुख, दुख, पुण्य और अपुण्य हैं
      en: directed in turn at happiness, suffering, virtue and wrongdoing
    - word: भावनातः
      hi: भावना करने से, बार-बार मन में लाने से
      en: through the cultivation
    - word: चित्त-प्रसादनम्
      hi: चित्त की निर्मलता (होती है)
      en: (comes) clarity and calm of mind
  meaning:
    hi: सुखी लोगों के प्रति मित्रता, दुखी लोगों के प्रति करुणा, अच्छा काम करने वालों के प्रति प्रसन्नता और बुरा करने वालों के प्रति द्वेषरहित तटस्थता का भाव रखने से चित्त निर्मल होता है।
    en: The mind grows clear and calm by cultivating friendliness towards the happy, compassion for those who suffer, gladness at those who do good, and equanimity towards those who do wrong.
  source:
    hi: पातञ्जल योगसूत्र 1.33
    en: Yoga Sutra of Patanjali 1.33
  edition: GRETIL e-text of Kashinath Shastri Agashe's edition; pada.sutra
  context:
    hi: यह सूत्र योगसूत्र के पहले अध्याय, समाधिपाद, में है। मन को भटकाने वाली बाधाएँ गिनाने के बाद पतंजलि उसे स्थिर करने के उपाय बताते हैं, और यह उनमें से एक है। यहाँ उपेक्षा का अर्थ द्वेष से बचना है। यही चार भाव बौद्ध परंपरा में ब्रह्मविहार कहलाते हैं।
    en: This sutra is in the Samadhi Pada, the first chapter of the Yoga Sutra. After listing the obstacles that scatter the mind, Patanjali offers ways to steady it, and this is one of them. Upeksha here means staying free of hatred. Buddhist tradition calls the same four attitudes the brahmaviharas.
reflection:
  hi: 'किसी की सफलता, किसी का दुख, किसी की भलाई या किसी का ताना: इनमें से किसके सामने तुम्हारा मन सबसे ज़्यादा डगमगाता है, और क्यों?'
  en: 'Another person’s success, sorrow, goodness or taunt: which unsettles you most, and why?'
practice:
  hi: आज मुझे उस व्यक्ति को मन से बधाई देनी है जिसकी सफलता मुझे चुभी थी।
  en: Today I will sincerely congratulate someone whose success stung me.
homeTask:
  hi: परिवार के सामने किसी सहपाठी की सफलता की तारीफ़ करो, बिना कोई “लेकिन” जोड़े।
  en: Praise a classmate’s success to your family without adding a “but”.
questions:
  - key: q1
    prompt:
      hi: नतीजे पर ताना सुनकर नंदिनी बिना पलटवार किए आगे बढ़ जाती है। यह योगसूत्र का कौन-सा भाव है?
      en: Taunted about her result, Nandini walks on without hitting back. Which attitude of the Yoga Sutra is this?
    options:
      - hi: मुदिता, यानी प्रसन्नता
        en: Mudita, gladness
      - hi: मैत्री, यानी मित्रता
        en: Maitri, friendliness
      - hi: करुणा, यानी दया
        en: Karuna, compassion
      - hi: उपेक्षा, यानी तटस्थता
        en: Upeksha, equanimity
    correctIndex: 3
    explanation:
      hi: बुरा व्यवहार करने वाले के प्रति द्वेष पाले बिना स्थिर रहना उपेक्षा है।
      en: Upeksha is staying steady, without hatred, towards someone who behaves badly.
  - key: q2
    prompt:
      hi: योगसूत्र के अनुसार मैत्री, करुणा, मुदिता और उपेक्षा के अभ्यास से क्या मिलता है?
      en: In the Yoga Sutra, what comes of practising friendliness, compassion, gladness and equanimity?
    options:
      - hi: हर काम में सफलता
        en: Success in every task
      - hi: निर्मल और शांत मन
        en: A clear, calm mind
      - hi: समाज में ऊँचा सम्मान
        en: High social standing
      - hi: रोगों से मुक्त शरीर
        en: A body free of illness
    correctIndex: 1
    explanation:
      hi: सूत्र का फल “चित्तप्रसादनम्” है, यानी मन का निर्मल होना।
      en: The sutra names the result as “cittaprasādanam”, the clearing of the mind.
  - key: q3
    prompt:
      hi: पतंजलि “मुदिता” का भाव किनके प्रति रखने को कहते हैं?
      en: Towards whom does Patanjali recommend “muditā”, gladness?
    options:
      - hi: दुख झेल रहे लोगों के प्रति
        en: Those who are suffering
      - hi: बुरा काम करने वालों के प्रति
        en: Those who do wrong
      - hi: अच्छा काम करने वालों के प्रति
        en: Those who do good
      - hi: अपनी तारीफ़ करने वालों के प्रति
        en: Those who praise us
    correctIndex: 2
    explanation:
      hi: सूत्र में चार भाव क्रम से सुख, दुख, पुण्य और अपुण्य से जुड़ते हैं। तीसरा भाव मुदिता पुण्य के लिए है।
      en: The four attitudes pair in order with happiness, sorrow, virtue and vice. The third, mudita, goes with virtue.
  - key: q4
    prompt:
      hi: नतीजे के बाद दोस्त ने खाना और बोलना छोड़ दिया है। सबसे करुणा भरा कदम क्या है?
      en: Since the results, a friend has stopped eating and talking. What is the most compassionate step?
    options:
      - hi: साथ रहना और भरोसेमंद बड़े को बताना
        en: Stay close and tell a trusted adult
      - hi: कुछ दिन उसे बिल्कुल अकेला छोड़ देना
        en: Leave them quite alone for a few days
      - hi: उसकी तैयारी की सारी गलतियाँ समझाना
        en: Explain where their revision went wrong
      - hi: उसका साथ देना, पर बड़ों से बात छिपाए रखना
        en: Stay close but hide it from all adults
    correctIndex: 0
    explanation:
      hi: गहरे दुख में साथ भी चाहिए और बड़ों की मदद भी। यह ज़िम्मेदारी अकेले उठाने की नहीं है।
      en: Deep distress needs company and adult help. It is not a responsibility to carry alone.
