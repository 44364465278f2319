topicId: 7
order: 2
title:
  hi: जाने से पहले
  en: Before leaving
pictureDescription:
  hi: बोपन्ना कटहल के पेड़ पर हाथ रखे खड़ा है और छोटी कावेरी एक पौधे को पानी दे रही है।
  en: Bopanna rests his hand on a jackfruit tree while young Kaveri waters a sapling.
story:
  hi: |-
    कॉलेज जाने में तीन दिन बचे थे, जब लकड़ी का व्यापारी कोडगु के उनके बाग़ में आया। उसने कटहल के पुराने पेड़ का घेरा नापा और दाम बताया। अप्पा ने बोपन्ना की ओर देखा। “इतने में तेरे लिए पुराना स्कूटर आ जाएगा। पाँचवीं से इस हिस्से को तूने सँभाला है। तू बता।”

    छात्रावास से कॉलेज सात किलोमीटर था। बोपन्ना ने स्कूटर का रंग तक सोच लिया। वैसे भी अब वह यहाँ रहेगा कहाँ?

    शाम को वह चचेरी बहन कावेरी को काम समझाने निकला। “इस संतरे को ज़्यादा पानी पसंद नहीं। यह नींबू नखरे करता है, पर मान जाता है। और यह कटहल, इसके कोटर में हर साल धनेश पक्षी घोंसला बनाता है। दादी के गुज़रने पर मैं पूरा दिन इसी के नीचे बैठा था।”

    कावेरी हँसी। “तुम तो ऐसे मिलवा रहे हो जैसे रिश्तेदार हों। इसे कितना पानी देना है?”

    बोपन्ना से कहते नहीं बना कि इसे नहीं देना पड़ेगा। रात के खाने पर उसने कहा, “अप्पा, मैं बस से चला जाऊँगा।”

    जाने की सुबह बड़ों के पैर छूकर वह बाग़ में गया और कुछ देर तने पर हथेली रखे खड़ा रहा। अब वह रोज़ पौने सात की ठसाठस बस पकड़ता है, और बारिश में अक्सर स्कूटर को याद करता है। फ़रवरी में कावेरी ने एक धुँधली तस्वीर भेजी। धनेश लौट आया था।
  en: |-
    Three days before Bopanna left for college, a timber dealer came to their plot in Kodagu. He measured the old jackfruit tree and named a price. “That would buy you a used scooter,” said his father. “You’ve tended this corner since class five. You decide.”

    The hostel was seven kilometres from college. Bopanna had soon chosen the colour. After all, he would not even be living here.

    That evening he showed his little cousin Kaveri her duties. “This orange hates too much water. This lime sulks, but comes round. And the jackfruit has a hollow where hornbills nest every year. When Grandmother died, I sat under it all day.”

    Kaveri laughed. “You introduce them like relatives. How much water does this one get?”

    He could not bring himself to say that it would not need any. At dinner he said, “Appa, I’ll take the bus.”

    On the last morning he touched his elders’ feet, then stood a while with his palm on the trunk. Now he catches a packed bus before seven, and when it rains he thinks about that scooter. In February, Kaveri sent a blurred photograph. The hornbills were back.
verse:
  devanagari: |-
    पातुं न प्रथमं व्यवस्यति जलं युष्मास्वपीतेषु या
    नादत्ते प्रियमण्डनापि भवतां स्नेहेन या पल्लवम् ।
    आद्ये वः कुसुमप्रसूतिसमये यस्या भवत्युत्सवः
    सेयं याति शकुन्तला पतिगृहं सर्वैरनुज्ञायताम् ॥
  translit: |-
    pātuṃ na prathamaṃ vyavasyati jalaṃ yuṣmāsvapīteṣu yā
    nādatte priyamaṇḍanāpi bhavatāṃ snehena yā pallavam
    ādye vaḥ kusumaprasūtisamaye yasyā bhavatyutsavaḥ
    seyaṃ yāti śakuntalā patigṛhaṃ sarvairanujñāyatām
  wordMeanings:
    - word: पातुम्
      hi: पीने के लिए
      en: to drink
    - word: न
      hi: नहीं
      en: does not
    - word: प्रथमम्
      hi: पहले
      en: first
    - word: व्यवस्यति
      hi: तैयार होती है
      en: resolve
    - word: जलम्
      hi: जल
      en: water
    - word: युष्मासु
      hi: तुम सबके
      en: while you
    - word: अपीतेषु
      hi: बिना जल पिए रहने पर
      en: have not drunk
    - word: या
      hi: जो
      en: she who
    - word: न
      hi: नहीं
      en: does not
    - word: आदत्ते
      hi: लेती (तोड़ती) है
      en: take, pluck
    - word: प्रियमण्डना
      hi: सजना-सँवरना पसन्द करने वाली
      en: fond of adornment
    - word: अपि
      hi: होकर भी
      en: although
    - word: भवताम्
      hi: तुम्हारे प्रति
      en: for you
    - word: स्नेहेन
      hi: स्नेह के कारण
      en: out of affection
    - word: या
      hi: जो
      en: she who
    - word: पल्लवम्
      hi: नया पत्ता
      en: a tender leaf
    - word: आद्ये
      hi: पहले
      en: first
    - word: वः
      hi: तुम्हारे
      en: your
    - word: कुसुमप्रसूतिसमये
      hi: फूल आने के समय पर
      en: at the time of flowering
    - word: यस्याः
      hi: जिसका
      en: for whom
    - word: भवति
      hi: होता है
      en: there is
    - word: उत्सवः
      hi: उत्सव
      en: a festival
    - word: सा
      hi: वही
      en: that same
    - word: इयम्
      hi: यह
      en: this
    - word: याति
      hi: जा रही है
      en: is going
    - word: शकुन्तला
      hi: शकुन्तला
      en: Shakuntala
    - word: पतिगृहम्
      hi: पति के घर
      en: to her husband's home
    - word: सर्वैः
      hi: तुम सबके द्वारा
      en: by you all
    - word: अनुज्ञायताम्
      hi: जाने की अनुमति दी जाए
      en: may she be given leave
  meaning:
    hi: 'ऋषि कण्व तपोवन के वृक्षों से कहते हैं: जो तुम्हें सींचे बिना स्वयं जल पीने की नहीं सोचती, जो सजना पसन्द होने पर भी स्नेह के कारण तुम्हारा एक नया पत्ता तक नहीं तोड़ती, और तुम्हारे पहले फूल आने पर जो उत्सव मनाती है, वही शकुन्तला आज पति के घर जा रही है। तुम सब उसे जाने की अनुमति दो।'
    en: "The sage Kanva speaks to the trees of the hermitage: She who will not think of drinking water before you have drunk, who loves adornment yet out of affection never plucks a tender leaf of yours, for whom your first flowering is a festival: that Shakuntala is leaving for her husband's home. All of you, give her leave to go."
  source:
    hi: कालिदास, अभिज्ञानशाकुन्तल 4.9
    en: Kalidasa, Abhijnanashakuntala 4.9
  edition: Act.verse numbering of the GRETIL e-text; the number varies between recensions
  context:
    hi: कालिदास के अभिज्ञानशाकुन्तल के चौथे अंक में शकुन्तला आश्रम छोड़कर दुष्यन्त के पास जा रही है। उसे पालने वाले ऋषि कण्व वृक्षों से वैसे ही विदा की अनुमति माँगते हैं जैसे घर के बड़ों से माँगी जाती है। तभी कोयल बोलती है, और कण्व उसे वृक्षों का उत्तर मानते हैं।
    en: In the fourth act of Kalidasa’s Abhijnanashakuntala, Shakuntala is leaving the hermitage to join Dushyanta. Kanva, the sage who raised her, asks the trees for their consent as one would ask the elders of a family. A koel calls, and he takes it as their answer.
reflection:
  hi: क्या कोई पेड़, नदी या जगह है जिससे विदा लेना तुम्हें कठिन लगेगा? तुमने उससे क्या पाया है, और उसके लिए क्या किया है?
  en: Is there a tree, river or place you would find it hard to leave? What has it given you, and what have you done for it?
practice:
  hi: आज मुझे अपने आसपास के एक पेड़ या पौधे को ध्यान से देखना है और उसकी एक ज़रूरत पूरी करनी है।
  en: Today I will look closely at one tree or plant near me and meet one of its needs.
homeTask:
  hi: घर या गली के एक पौधे की ज़िम्मेदारी लो और सुबह के नाश्ते से पहले उसे सँभालो।
  en: Take charge of one plant at home or in your lane, and tend it before breakfast.
questions:
  - key: q1
    prompt:
      hi: बोपन्ना स्कूटर छोड़ देता है, पर बरसों से सँभाला पेड़ नहीं बेचता। वह पेड़ को किस रूप में देखता है?
      en: Bopanna goes without a scooter rather than sell a tree he has tended for years. How does he see the tree?
    options:
      - hi: आगे महँगे बिकने वाले माल की तरह
        en: As timber that will gain value
      - hi: बाग़ की सजावट की तरह
        en: As a garden ornament
      - hi: थोपी हुई ज़िम्मेदारी की तरह
        en: As a duty forced on him
      - hi: परिवार के सदस्य की तरह
        en: As one of the family
    correctIndex: 3
    explanation:
      hi: बरसों की देखभाल ने रिश्ता बना दिया है, जिसे वह लकड़ी के दाम से नहीं तौल पाता।
      en: Years of care have made a relationship that he cannot weigh against the price of wood.
  - key: q2
    prompt:
      hi: शकुन्तला की विदाई पर कण्व “सर्वैरनुज्ञायताम्” कहकर किनसे अनुमति माँगते हैं?
      en: As Shakuntala departs, whose consent does Kanva ask with “sarvair anujñāyatām”?
    options:
      - hi: राजा के दूतों से
        en: The king’s messengers
      - hi: आश्रम के ऋषियों से
        en: The assembled sages
      - hi: तपोवन के वृक्षों से
        en: The hermitage trees
      - hi: उसकी सखियों से
        en: Her two friends
    correctIndex: 2
    explanation:
      hi: कण्व वृक्षों को शकुन्तला का परिवार मानते हैं, इसलिए उनसे विदा की अनुमति माँगते हैं।
      en: Kanva regards the trees as Shakuntala’s family, so he asks them to let her go.
  - key: q3
    prompt:
      hi: सजना पसंद होने पर भी शकुन्तला नए पत्ते क्यों नहीं तोड़ती थी?
      en: Though she loved adornment, why did Shakuntala never pluck a tender leaf?
    options:
      - hi: आश्रम के दंड के डर से
        en: For fear of being punished
      - hi: सोने के गहने होने के कारण
        en: Because she had gold ornaments
      - hi: किसी व्रत के नियम के कारण
        en: Because of a religious vow
      - hi: वृक्षों से स्नेह के कारण
        en: Out of affection for the trees
    correctIndex: 3
    explanation:
      hi: श्लोक में कारण “स्नेहेन” है। उसका संयम नियम से नहीं, प्रेम से आता है।
      en: The verse gives the reason as “snehena”. Her restraint comes from love, not from a rule.
  - key: q4
    prompt:
      hi: तुम पढ़ाई के लिए शहर छोड़ रहे हो। अपने लगाए छोटे पौधों के लिए सबसे अच्छा क्या होगा?
      en: You are moving away to study. What is best for the saplings you planted?
    options:
      - hi: किसी को देखभाल सिखाकर सौंपना
        en: Train someone to take over their care
      - hi: जाते समय महीने भर का पानी दे देना
        en: Give a month’s water at once
      - hi: उन पर अपने नाम की तख़्ती लगाना
        en: Put your name on a plaque
      - hi: छुट्टियों तक उन्हें यों ही छोड़ना
        en: Leave them until the holidays
    correctIndex: 0
    explanation:
      hi: पौधों को लगातार देखभाल चाहिए। रिश्ता निभाने में अपने बाद की व्यवस्था करना भी आता है।
      en: Saplings need steady care. Looking after them includes arranging for your absence.
