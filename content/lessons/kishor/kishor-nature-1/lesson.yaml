topicId: 7
order: 1
title:
  hi: ख़ाली कॉलम
  en: The empty column
pictureDescription:
  hi: नर्मदा के घाट पर रेवा अपनी शिक्षिका के साथ प्लास्टिक बीन रही है।
  en: On a ghat of the Narmada, Reva collects plastic with her teacher.
story:
  hi: |-
    प्रोजेक्ट में दो कॉलम भरने थे: नदी हमें क्या देती है, और हम नदी को क्या देते हैं। महेश्वर की रेवा का तो नाम ही नर्मदा पर था। पहला कॉलम झट भर गया। पीने का पानी, खेतों की सिंचाई, मामा की नाव, और वे सैलानी जो पिताजी की बुनी साड़ियाँ ख़रीदते थे।

    दूसरे कॉलम पर कलम अटक गई।

    “लिख दे, हम नदी को साफ़ रखते हैं,” सहेली बोली। “सबने यही लिखा है। पूरे अंक मिलेंगे।”

    रेवा शाम को घाट पर जा बैठी। सीढ़ियों से थैलियाँ, बोतलें और चिप्स के पैकेट टकरा रहे थे। एक पैकेट उसके मनपसंद चिप्स का था। उसने कॉलम ख़ाली ही जमा कर दिया।

    “यह अधूरा है,” वर्मा मैडम ने कहा।

    “लिखने लायक कुछ मिला नहीं, मैडम।”

    तीन अंक कटे। फिर मैडम ने पूछा, “तो अब?” रेवा ने पूछा, “आप इतवार को ख़ाली हैं?”

    बारह बच्चों ने आने को कहा था। कोई नहीं आया। रेवा और मैडम ने लंबे चिमटों से सूखी सीढ़ियों पर पड़ा दो टोकरी प्लास्टिक उठाया। अगले इतवार उतना ही फिर पड़ा था। चौथे इतवार वे पाँच थे, और चाय वाले ने अपने ठेले के पास कूड़ेदान रख लिया था।

    रेवा ने पुरानी कॉपी निकाली और दूसरे कॉलम में लिखा, “चार इतवार।”
  en: |-
    The project had two columns: what the river gives us, and what we give the river. Reva, who lived in Maheshwar and was named after the Narmada, filled the first in minutes. Drinking water, crops, her uncle’s boat, the visitors who bought the saris her father wove.

    At the second column her pen stopped.

    “Write that we keep it clean,” said her friend. “Everyone has. It’s full marks.”

    That evening Reva sat on the ghat. Bags, bottles and wrappers nudged the steps. One wrapper was from her favourite chips. She handed the column in empty.

    “This is incomplete,” said Miss Verma.

    “I couldn’t find anything to put, ma’am.”

    It cost her three marks. “So what now?” the teacher asked. Reva said, “Are you free on Sunday?”

    Twelve classmates promised to come. None did. With long tongs, the two of them cleared two baskets of plastic from the dry steps. Next Sunday there was just as much again. By the fourth, there were five pickers, and the tea seller had put out a bin.

    Reva found her old project and wrote in the second column, “Four Sundays.”
verse:
  devanagari: |-
    पिबन्ति नद्यः स्वयमेव नाम्भः
    स्वयं न खादन्ति फलानि वृक्षाः ।
    नादन्ति सस्यं खलु वारिवाहाः
    परोपकाराय सतां विभूतयः ॥
  translit: |-
    pibanti nadyaḥ svayameva nāmbhaḥ
    svayaṃ na khādanti phalāni vṛkṣāḥ
    nādanti sasyaṃ khalu vārivāhāḥ
    paropakārāya satāṃ vibhūtayaḥ
  wordMeanings:
    - word: पिबन्ति
      hi: पीती हैं
      en: drink
    - word: नद्यः
      hi: नदियाँ
      en: rivers
    - word: स्वयम्
      hi: स्वयं
      en: themselves
    - word: एव
      hi: ही
      en: indeed
    - word: न
      hi: नहीं
      en: do not
    - word: अम्भः
      hi: जल
      en: water
    - word: स्वयम्
      hi: स्वयं
      en: themselves
    - word: न
      hi: नहीं
      en: do not
    - word: खादन्ति
      hi: खाते हैं
      en: eat
    - word: फलानि
      hi: फल
      en: fruits
    - word: वृक्षाः
      hi: पेड़
      en: trees
    - word: न
      hi: नहीं
      en: do not
    - word: अदन्ति
      hi: खाते हैं
      en: eat
    - word: सस्यम्
      hi: फ़सल को
      en: the crop
    - word: खलु
      hi: निश्चय ही
      en: surely
    - word: वारिवाहाः
      hi: बादल
      en: clouds
    - word: परोपकाराय
      hi: दूसरों की भलाई के लिए
      en: for the good of others
    - word: सताम्
      hi: सज्जनों की
      en: of good people
    - word: विभूतयः
      hi: सम्पत्तियाँ
      en: the riches
  meaning:
    hi: नदियाँ अपना जल स्वयं नहीं पीतीं, पेड़ अपने फल स्वयं नहीं खाते और बादल अपनी सींची हुई फ़सल नहीं खाते। सज्जनों की सम्पत्ति दूसरों की भलाई के लिए होती है।
    en: Rivers do not drink their own water, trees do not eat their own fruit, and clouds do not eat the crops they have watered. The riches of good people are for the good of others.
  source:
    hi: पारम्परिक सुभाषित (सुभाषितरत्नभाण्डागार, सज्जनप्रशंसा 170)
    en: Traditional subhashita (Subhashita-ratna-bhandagara, Sajjana-prashamsa 170)
  edition: Subhashita-ratna-bhandagara, numbered within each section; the e-text does not name its printed edition
reflection:
  hi: अपने आसपास की किसी नदी, तालाब या पेड़ के लिए ये दो कॉलम बनाओ। दूसरे में तुम सच-सच क्या लिख सकते हो?
  en: Draw the two columns for a river, pond or tree near you. What could you honestly put in the second?
practice:
  hi: आज मुझे एक बार इस्तेमाल होने वाली प्लास्टिक की एक चीज़ लेने से मना करना है।
  en: Today I will refuse one piece of single-use plastic.
homeTask:
  hi: घर का आज का प्लास्टिक कचरा अलग करो और बाज़ार के लिए कपड़े का थैला दरवाज़े के पास रखो।
  en: Separate today’s plastic waste at home, and put a cloth shopping bag by the door.
questions:
  - key: q1
    prompt:
      hi: रेवा ने नदी में अपने शहर का कचरा देखा। फिर उसने प्रोजेक्ट में “हम नदी का क्या भला करते हैं” वाला कॉलम ख़ाली क्यों छोड़ा?
      en: Reva saw the river full of her town’s litter. Her project asked what good the town does the river. Why did she leave that blank?
    options:
      - hi: उसे सवाल समझ में नहीं आया
        en: She misread the question
      - hi: उसके पास समय नहीं बचा था
        en: She had run out of time
      - hi: उसे कोई सच्चा जवाब नहीं मिला
        en: She found no honest answer
      - hi: शिक्षिका ने ऐसा करने को कहा था
        en: Her teacher had told her to
    correctIndex: 2
    explanation:
      hi: घाट का कचरा देखकर वह यह नहीं लिख सकी कि हम नदी को साफ़ रखते हैं।
      en: Having seen the litter, she could not write that the town kept the river clean.
  - key: q2
    prompt:
      hi: नदियाँ अपना पानी नहीं पीतीं, पेड़ अपने फल नहीं खाते। सुभाषित इससे क्या सिखाता है?
      en: Rivers do not drink their water, nor trees eat their fruit. What does the saying teach by this?
    options:
      - hi: जो अपने पास है, उससे दूसरों का भला करो
        en: Use what you have for others
      - hi: प्रकृति से जितना चाहो, उतना लेते जाओ
        en: Take all you like from nature
      - hi: अपनी चीज़ें आगे के लिए बचाकर रखो
        en: Store your things for later
      - hi: अपनी भूख-प्यास की परवाह मत करो
        en: Ignore your hunger and thirst
    correctIndex: 0
    explanation:
      hi: “परोपकाराय सतां विभूतयः” यानी सज्जनों की संपत्ति दूसरों के भले के लिए होती है।
      en: '“Paropakārāya satāṃ vibhūtayaḥ”: the riches of good people are for others.'
  - key: q3
    prompt:
      hi: “नादन्ति सस्यं खलु वारिवाहाः” में फ़सल न खाने वाले “वारिवाह” कौन हैं?
      en: In “nādanti sasyaṃ khalu vārivāhāḥ”, who are the “vārivāhāḥ” that do not eat the crop?
    options:
      - hi: किसान
        en: Farmers
      - hi: बादल
        en: Clouds
      - hi: बैल
        en: Oxen
      - hi: पक्षी
        en: Birds
    correctIndex: 1
    explanation:
      hi: वारि यानी पानी, और वाह यानी ढोने वाला। बादल फ़सल सींचते हैं, खाते नहीं।
      en: Vāri is water and vāha is carrier. Clouds water the crop but never eat it.
  - key: q4
    prompt:
      hi: साफ़ किया हुआ तालाब का किनारा हर हफ़्ते फिर प्लास्टिक से भर जाता है। टिकाऊ उपाय क्या है?
      en: A cleaned pond bank fills with plastic again every week. What is the lasting remedy?
    options:
      - hi: कचरे को किनारे पर जला देना
        en: Burn the litter on the bank
      - hi: कचरे पर मिट्टी डाल देना
        en: Cover the litter with soil
      - hi: कचरा गहरे पानी में धकेल देना
        en: Push the litter into deep water
      - hi: वहाँ कचरा पहुँचना ही कम करना
        en: Cut the litter at its source
    correctIndex: 3
    explanation:
      hi: जलाने या छिपाने से प्रदूषण बस जगह बदलता है। कूड़ेदान और कम प्लास्टिक से वह घटता है।
      en: Burning or hiding only moves pollution. Bins and less plastic reduce it.
