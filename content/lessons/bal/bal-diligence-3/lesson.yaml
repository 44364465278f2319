topicId: 5
order: 3
title:
  hi: तीन शब्द, एक सिक्का
  en: Three words and a coin
pictureDescription:
  hi: नारियल के पेड़ों वाली नहर में नाव पर बैठी ऐन मेरी अपनी किताब पढ़ रही है।
  en: Ann Mary reads her book on the ferry, on a canal lined with coconut palms.
story:
  hi: |-
    आलप्पुझा के घाट की दुकान में हाथी वाली एक किताब सजी थी। ऐन मेरी के सामने दो मुश्किलें थीं। किताब डेढ़ सौ रुपये की थी, और अंग्रेज़ी में थी।

    “स्कूल की नाव में रोज़ बीस मिनट बैठती हो,” नाना बोले। “उनका क्या करती हो?” “कुछ नहीं।” “और रोज़ मिलने वाले दो रुपये?” “टॉफ़ी।”

    अगले दिन से वह नाव में तीन नए शब्द सीखती और रात को गुल्लक में सिक्का डालती। हफ़्ते भर बाद गुल्लक हिलाई, तो रोनी-सी आवाज़ आई। “इतने से क्या होगा?” मन हुआ कि टॉफ़ी ही खा ले। फिर भी उसने आठवाँ सिक्का डाल दिया।

    ओणम तक गुल्लक भारी हो गई। नई किताब उसने नाव में ही खोल ली। पहले पन्ने पर बस दो शब्द अनजाने थे। उसने उन्हें कल के लिए लिख लिया।
  en: |-
    The shop by the jetty in Alappuzha had a book about an elephant. Ann Mary had two problems. It cost a hundred and fifty rupees, and it was in English.

    “You spend twenty minutes on the school ferry,” said her grandfather. “What do you do with them?” “Nothing.” “And your two rupees a day?” “Toffee.”

    So she learned three words on the ferry each day, and saved one coin each night. After a week, her money box gave only a feeble rattle. What was the use? She longed for a toffee, but dropped in the eighth coin.

    By Onam the box was heavy. She opened her new book on the ferry. Only two words on the first page were strangers. She wrote them down for tomorrow.
verse:
  devanagari: |-
    क्षणशः कणशश्चैव विद्यामर्थं च साधयेत् ।
    क्षणत्यागे कुतो विद्या कणत्यागे कुतो धनम् ॥
  translit: |-
    kṣaṇaśaḥ kaṇaśaścaiva vidyāmarthaṃ ca sādhayet
    kṣaṇatyāge kuto vidyā kaṇatyāge kuto dhanam
  wordMeanings:
    - word: क्षणशः
      hi: एक-एक क्षण करके
      en: moment by moment
    - word: कणशः
      hi: एक-एक कण करके
      en: grain by grain
    - word: च
      hi: और
      en: and
    - word: एव
      hi: ही
      en: indeed
    - word: विद्याम्
      hi: विद्या को
      en: learning
    - word: अर्थम्
      hi: धन को
      en: wealth
    - word: च
      hi: और
      en: and
    - word: साधयेत्
      hi: अर्जित करना चाहिए
      en: one should gain
    - word: क्षणत्यागे
      hi: क्षण गँवा देने पर
      en: if moments are wasted
    - word: कुतः
      hi: कहाँ से
      en: from where
    - word: विद्या
      hi: विद्या
      en: learning
    - word: कणत्यागे
      hi: कण गँवा देने पर
      en: if grains are wasted
    - word: कुतः
      hi: कहाँ से
      en: from where
    - word: धनम्
      hi: धन
      en: wealth
  meaning:
    hi: एक-एक क्षण लगाकर विद्या और एक-एक कण जोड़कर धन कमाना चाहिए। क्षण गँवा दिए तो विद्या कहाँ से आएगी, और कण गँवा दिए तो धन कहाँ से आएगा?
    en: Gather learning moment by moment and wealth grain by grain. Waste the moments, and where will learning come from? Waste the grains, and where will wealth come from?
  source:
    hi: पारम्परिक सुभाषित (समयोचितपद्यमालिका में संकलित)
    en: Traditional subhashita (collected in the Samayochita-padya-malika)
  edition: Samayochita-padya-malika, ed. Gangadhar Krishna Dravid, 5th edition, Nirnaya Sagar Press, 1914; verse 29 under the letter क
practice:
  hi: आज खाली समय में मुझे तीन नए शब्द सीखने हैं।
  en: Today I will use my spare moments to learn three new words.
homeTask:
  hi: तीन नए शब्द अर्थ के साथ लिखो और घर में सुनाओ।
  en: Write down three new words with their meanings, and say them to your family.
questions:
  - key: q1
    prompt:
      hi: ऐन मेरी को नाव में रोज़ बीस मिनट खाली मिलते हैं। अंग्रेज़ी पढ़ना सीखने का सबसे अच्छा तरीका क्या है?
      en: Ann Mary has twenty free minutes on the ferry each day. How can she best learn to read English?
    options:
      - hi: लंबी छुट्टियों का इंतज़ार करना
        en: By waiting for the long holidays
      - hi: एक रात में शब्दकोश रटना
        en: By cramming for one night
      - hi: रोज़ कुछ नए शब्द सीखना
        en: By learning a few words daily
      - hi: किताब के बस चित्र देखना
        en: By only looking at the pictures
    correctIndex: 2
    explanation:
      hi: रोज़ के थोड़े-थोड़े शब्द जुड़कर बहुत हो जाते हैं।
      en: A few words every day add up to a great many.
  - key: q2
    prompt:
      hi: “क्षणशः कणशश्चैव” के अनुसार विद्या कैसे जुटती है?
      en: By “kṣaṇaśaḥ kaṇaśaścaiva”, how is learning gathered?
    options:
      - hi: एक ही बार में
        en: All in a single go
      - hi: एक-एक पल से
        en: Moment by moment
      - hi: केवल धन से
        en: Only with money
      - hi: अच्छे भाग्य से
        en: Through good fortune
    correctIndex: 1
    explanation:
      hi: क्षणशः यानी एक-एक क्षण करके।
      en: Kṣaṇaśaḥ means one moment at a time.
  - key: q3
    prompt:
      hi: “कणत्यागे कुतो धनम्” किस बात से सावधान करता है?
      en: What does “kaṇatyāge kuto dhanam” warn against?
    options:
      - hi: ज़रूरतमंद को देने से
        en: Giving to those in need
      - hi: धीरे-धीरे जोड़ने से
        en: Saving up too slowly
      - hi: पैसों का हिसाब रखने से
        en: Keeping count of money
      - hi: थोड़ा समझकर गँवा देने से
        en: Wasting small amounts
    correctIndex: 3
    explanation:
      hi: कण-कण गँवाते रहें, तो धन कभी नहीं जुड़ता।
      en: If each grain is thrown away, wealth never builds up.
  - key: q4
    prompt:
      hi: रोज़ बस के इंतज़ार में पाँच मिनट मिलते हैं। पहाड़े सीखने के लिए क्या अच्छा है?
      en: You wait five minutes for the bus daily. How could you best learn your tables?
    options:
      - hi: उसी समय एक पहाड़ा दोहराना
        en: Revise one table while you wait
      - hi: खाली दिन का इंतज़ार करना
        en: Wait for a whole free day
      - hi: परीक्षा की सुबह सब रटना
        en: Cram on the exam morning
      - hi: किताब बस साथ लिए रहना
        en: Just carry the book around
    correctIndex: 0
    explanation:
      hi: रोज़ के पाँच मिनट महीने में दो घंटे से ज़्यादा हो जाते हैं।
      en: Five minutes a day comes to over two hours a month.
