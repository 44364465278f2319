topicId: 4
order: 3
title:
  hi: याद दिलाने वाला कोई नहीं
  en: Nobody to remind him
pictureDescription:
  hi: छात्रावास के वॉशबेसिन पर नवीन रात को ब्रश कर रहा है और उसका दोस्त भी ब्रश लेकर आ गया है।
  en: Naveen brushes at the hostel basin at night, and his friend turns up with a toothbrush too.
story:
  hi: |-
    वारंगल के पास वाले आवासीय स्कूल में नवीन को सबसे अच्छी बात यह लगी कि रात को कोई नहीं पूछता था, “ब्रश किया?” बत्ती बुझने के बाद बिस्कुट बँटते और गप्पें चलतीं। जो उठकर नल तक जाता, वह “मम्मी का लाड़ला” कहलाता। नवीन ने जाना छोड़ दिया। सुबह का ब्रश भी दस सेकंड का रह गया।

    तीन महीने बाद उसे लगने लगा कि मेस का खाना बेस्वाद हो गया है। यह भी कि बात करते समय साई थोड़ा पीछे हट जाता है।

    फिर स्कूल में दाँतों की जाँच का शिविर लगा। डॉक्टर ने एक गोली चबाने को दी और शीशा पकड़ा दिया। दाँतों के किनारे चटख गुलाबी हो गए थे।

    “जहाँ रंग है, वहाँ मैल की परत है,” वे बोलीं। “रात भर कीटाणु तुम्हारे बिस्कुट खाते हैं। अभी सब ठीक हो सकता है। सुबह और रात, दो-दो मिनट, और जीभ भी।”

    “घर पर तो माँ याद दिलाती थीं।”

    “दाँत माँ के हैं?”

    उस रात बिस्कुट के बाद नवीन उठा। पीछे से वही ताना आया। वह चलता रहा। दूसरे हफ़्ते उसने रसोइए से पूछा कि क्या रसम का मसाला बदला है। नहीं बदला था।

    उसी रात नल पर किसी ने कंधा थपथपाया। साई था। “थोड़ा पेस्ट देना। और किसी को बताना मत।”
  en: |-
    The best thing about boarding school near Warangal, Naveen decided, was that nobody asked, “Have you brushed?” After lights out, biscuits went round. Anyone who got up for the washroom afterwards was Mummy’s darling. So Naveen stopped going, and his morning brush shrank to ten seconds.

    Three months on, he noticed that the hostel food had lost its taste. He also noticed that Sai leaned back a little when they talked.

    At the school dental camp, the dentist gave him a tablet to chew and held up a mirror. The edges of his teeth had turned bright pink.

    “Wherever there’s colour, there’s plaque,” she said. “Germs feed on your biscuits all night. You can still fix it. Two minutes, morning and night, and clean your tongue.”

    “At home my mother reminded me.”

    “Are they her teeth?”

    That night, after the biscuits, Naveen got up. The usual jeer followed him. He kept walking. In the second week he asked the cook whether the rasam had new spices. It didn’t.

    That night someone tapped his shoulder at the basin. It was Sai. “Lend me some toothpaste. And don’t tell anyone.”
verse:
  devanagari: |-
    निहन्ति गन्धं वैरस्यं जिह्वादन्तास्यजं मलम् ।
    निष्कृष्य रुचिमाधत्ते सद्यो दन्तविशोधनम् ॥
  translit: |-
    nihanti gandhaṃ vairasyaṃ jihvādantāsyajaṃ malam
    niṣkṛṣya rucimādhatte sadyo dantaviśodhanam
  wordMeanings:
    - word: निहन्ति
      hi: दूर करती है
      en: removes
    - word: गन्धम्
      hi: दुर्गंध को
      en: bad breath
    - word: वैरस्यम्
      hi: मुँह के बिगड़े स्वाद को
      en: a bad taste in the mouth
    - word: जिह्वा-दन्त-आस्यजम्
      hi: जीभ, दाँतों और मुँह में पैदा हुए
      en: formed on the tongue, on the teeth and in the mouth
    - word: मलम्
      hi: मैल को
      en: dirt
    - word: निष्कृष्य
      hi: निकालकर
      en: having drawn out
    - word: रुचिम्
      hi: भोजन में रुचि
      en: relish for food
    - word: आधत्ते
      hi: जगाती है
      en: brings
    - word: सद्यः
      hi: तुरंत
      en: at once
    - word: दन्त-विशोधनम्
      hi: दाँतों की सफ़ाई
      en: cleaning the teeth
  meaning:
    hi: दाँतों की सफ़ाई मुँह की दुर्गंध और बिगड़े स्वाद को दूर करती है। वह जीभ, दाँतों और मुँह का मैल निकालकर तुरंत भोजन में रुचि जगाती है।
    en: Cleaning the teeth removes bad breath and a bad taste. By clearing the dirt from the tongue, teeth and mouth, it brings back the enjoyment of food at once.
  source:
    hi: चरकसंहिता, सूत्रस्थान 5.72–73
    en: Charaka Samhita, Sutrasthana 5.72–73
  edition: Numbering of the cited e-text, which agrees with the SARIT text; one complete couplet numbered 72cd–73ab
reflection:
  hi: अगर कल से कोई याद न दिलाए, तो तुम्हारी कौन-सी अच्छी आदत सबसे पहले छूटेगी?
  en: If nobody reminded you from tomorrow, which good habit would be the first to go?
practice:
  hi: आज रात मुझे बिना किसी के कहे पूरे दो मिनट ब्रश करना है।
  en: Tonight I will brush for two full minutes without being told.
homeTask:
  hi: रात के खाने के बाद बिना याद दिलाए दो मिनट ब्रश करो और जीभ साफ़ करो।
  en: After dinner, brush for two minutes and clean your tongue without a reminder.
questions:
  - key: q1
    prompt:
      hi: नवीन बोला कि ब्रश की याद माँ दिलाती थीं। डॉक्टर ने पूछा, “दाँत माँ के हैं?” उनका मतलब क्या था?
      en: Naveen says his mother used to remind him to brush. “Are they her teeth?” asks the dentist. What does she mean?
    options:
      - hi: अपनी देखभाल अपनी ज़िम्मेदारी है
        en: Caring for them is his own job
      - hi: माँ को भी दाँत दिखाने चाहिए
        en: His mother needs a check-up too
      - hi: ख़राब दाँत परिवार से मिलते हैं
        en: Weak teeth run in the family
      - hi: माँ को रोज़ फ़ोन करना चाहिए
        en: His mother should phone him daily
    correctIndex: 0
    explanation:
      hi: आदत तभी अपनी होती है जब वह बिना याद दिलाए चले।
      en: A habit becomes yours when it no longer needs a reminder.
  - key: q2
    prompt:
      hi: चरक संहिता में “दन्तविशोधनम्” किसे कहा गया है?
      en: In the Charaka Samhita, what is “dantaviśodhanam”?
    options:
      - hi: दाँत निकलवाना
        en: Pulling out a tooth
      - hi: दाँत पीसना
        en: Grinding the teeth
      - hi: दाँत साफ़ करना
        en: Cleaning the teeth
      - hi: दाँत गिनना
        en: Counting the teeth
    correctIndex: 2
    explanation:
      hi: दन्त यानी दाँत, और विशोधन यानी अच्छी तरह सफ़ाई।
      en: Danta is tooth, and viśodhana is thorough cleaning.
  - key: q3
    prompt:
      hi: चरक के अनुसार दाँत साफ़ करने से तुरंत क्या लौट आता है?
      en: According to Charaka, what does cleaning the teeth bring back at once?
    options:
      - hi: गहरी नींद
        en: Deep sleep
      - hi: भोजन में रुचि
        en: Relish for food
      - hi: तेज़ नज़र
        en: Sharp eyesight
      - hi: सुरीली आवाज़
        en: A tuneful voice
    correctIndex: 1
    explanation:
      hi: “रुचिमाधत्ते सद्यः” यानी मुँह का मैल हटते ही खाना अच्छा लगने लगता है।
      en: '“Rucimādhatte sadyaḥ”: once the mouth is clean, food is enjoyable again.'
  - key: q4
    prompt:
      hi: रात को ब्रश करने के बाद तुमने मिठाई खा ली। सोने से पहले दाँतों के लिए सबसे अच्छा क्या है?
      en: You ate sweets after brushing at night. What is best for your teeth before you sleep?
    options:
      - hi: सुबह दुगनी देर ब्रश करना
        en: Brush longer next morning
      - hi: मीठी सौंफ चबा लेना
        en: Chew sugared fennel
      - hi: ऊपर से जूस पी लेना
        en: Wash it down with juice
      - hi: एक बार फिर ब्रश करना
        en: Brush once more
    correctIndex: 3
    explanation:
      hi: दाँतों पर बची चीनी से कीटाणु रात भर अम्ल बनाते हैं।
      en: Germs turn the sugar left on teeth into acid through the night.
