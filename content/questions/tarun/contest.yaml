- key: c01
  topicId: 1
  prompt:
    hi: “सक्तुमिव तितउना पुनन्तः”, वाणी को छानने वाला यह मंत्र किस ग्रंथ का है?
    en: Which text has the mantra on sifting speech, “saktum iva titaunā punantaḥ”?
  options:
    - hi: भगवद्गीता
      en: Bhagavad Gita
    - hi: ऋग्वेद
      en: Rigveda
    - hi: अर्थशास्त्र
      en: Arthashastra
    - hi: योगसूत्र
      en: Yoga Sutra
  correctIndex: 1
  explanation:
    hi: यह ऋग्वेद के दसवें मंडल के वाणी और ज्ञान वाले सूक्त में है।
    en: It is in the hymn on speech and knowledge in the Rigveda’s tenth book.
- key: c02
  topicId: 1
  prompt:
    hi: मारीच के “अप्रियस्य च पथ्यस्य” में “पथ्य” का क्या अर्थ है?
    en: In Maricha’s words “apriyasya ca pathyasya”, what does “pathya” mean?
  options:
    - hi: मनभाता
      en: Pleasing
    - hi: गोपनीय
      en: Secret
    - hi: हितकारी
      en: Beneficial
    - hi: पुराना
      en: Ancient
  correctIndex: 2
  explanation:
    hi: पथ्य वह है जो भला करे, चाहे परहेज़ के खाने की तरह रुचे नहीं।
    en: Pathya is what does you good, even if, like a patient’s diet, it is not to your taste.
- key: c03
  topicId: 1
  prompt:
    hi: तुम्हारी डाली ख़बर झूठी निकली और सौ लोग उसे देख चुके हैं। सबसे ईमानदार कदम क्या है?
    en: A story you posted proves false after a hundred people have seen it. What is the most honest step?
  options:
    - hi: उसे चुपचाप मिटा देना
      en: Delete it without saying anything
    - hi: पूछे जाने पर ही भूल मानना
      en: Admit it only if someone asks
    - hi: उसी जगह साफ़ सुधार डालना
      en: Post a clear correction there
    - hi: भेजने वाले को दोष देना
      en: Blame whoever sent it to you
  correctIndex: 2
  explanation:
    hi: सिर्फ़ मिटाने से पढ़ चुके लोगों की गलत धारणा नहीं मिटती।
    en: Deleting alone leaves those who read it still believing it.
- key: c04
  topicId: 1
  prompt:
    hi: ईशावास्य उपनिषद् में सत्य का आवरण हटाने की प्रार्थना “पूषा” से है। पूषा कौन हैं?
    en: The Isha Upanishad asks Pushan to uncover the truth. Who is Pushan there?
  options:
    - hi: वायु
      en: The wind
    - hi: चंद्रमा
      en: The moon
    - hi: समुद्र
      en: The ocean
    - hi: सूर्य
      en: The sun
  correctIndex: 3
  explanation:
    hi: पूषा, यानी पोषण करने वाला, यहाँ सूर्य का नाम है।
    en: Pushan, the nourisher, is here a name of the sun.
- key: c05
  topicId: 1
  prompt:
    hi: तुम्हारे सर्वे का एक नतीजा तुम्हारे दावे के ख़िलाफ़ है। रिपोर्ट में क्या करना चाहिए?
    en: One finding of your survey contradicts your claim. What should your report do?
  options:
    - hi: उसे शामिल करके दावे को फिर परखना
      en: Include it and reconsider the claim
    - hi: उसे छोड़कर बाकी नतीजे देना
      en: Give only the other findings
    - hi: उसे थोड़ा बदलकर लिखना
      en: Adjust the figure slightly
    - hi: उसे बिना जाँचे भूल बता देना
      en: Call it an error without checking
  correctIndex: 0
  explanation:
    hi: दावा प्रमाण के अनुसार बदलता है, प्रमाण दावे के अनुसार नहीं।
    en: The claim must fit the evidence, not the other way round.
- key: c06
  topicId: 2
  prompt:
    hi: योगसूत्र सुखी लोगों के प्रति कौन-सा भाव रखने को कहता है?
    en: Which attitude does the Yoga Sutra recommend towards people who are happy?
  options:
    - hi: करुणा
      en: Compassion
    - hi: उपेक्षा
      en: Equanimity
    - hi: स्पर्धा
      en: Rivalry
    - hi: मैत्री
      en: Friendliness
  correctIndex: 3
  explanation:
    hi: सुखी के प्रति मैत्री रखने से ईर्ष्या को जगह नहीं मिलती।
    en: Friendliness towards the happy leaves no room for envy.
- key: c07
  topicId: 2
  prompt:
    hi: “कार्यं कारुण्यमार्येण”, श्रेष्ठ व्यक्ति को करुणा करनी चाहिए। रामायण में यह कौन कहता है?
    en: In the Ramayana, who says “kāryaṃ kāruṇyam āryeṇa”, a noble person should show compassion?
  options:
    - hi: सीता
      en: Sita
    - hi: भरत
      en: Bharata
    - hi: विभीषण
      en: Vibhishana
    - hi: मंदोदरी
      en: Mandodari
  correctIndex: 0
  explanation:
    hi: सीता यह हनुमान से कहती हैं, जो उनकी पहरेदारों को दंड देना चाहते हैं।
    en: Sita says it to Hanuman, who wants to punish her guards.
- key: c08
  topicId: 2
  prompt:
    hi: रन्तिदेव कहते हैं, “आर्तिं प्रपद्ये”। यहाँ “आर्ति” क्या है?
    en: Rantideva says “ārtiṃ prapadye”. What is “ārti” here?
  options:
    - hi: दीपों से पूजा
      en: Worship with lamps
    - hi: पीड़ा
      en: Suffering
    - hi: संपत्ति
      en: Wealth
    - hi: कीर्ति
      en: Renown
  correctIndex: 1
  explanation:
    hi: आर्ति का अर्थ पीड़ा है। वे सब प्राणियों की पीड़ा अपने ऊपर लेना चाहते हैं।
    en: Arti means suffering. He wishes to take on the pain of all beings.
- key: c09
  topicId: 2
  prompt:
    hi: सहपाठी सैर की फ़ीस नहीं दे सकता और इसे छिपा रहा है। कौन-सी मदद उसका मान रखेगी?
    en: A classmate is hiding that he cannot afford the trip. Which kind of help protects his dignity?
  options:
    - hi: उसके नाम से कक्षा में चंदा करना
      en: Collecting in class under his name
    - hi: पैसे देकर उसकी तस्वीर डालना
      en: Paying, then posting about it
    - hi: अकेले में पूछना कि क्या मदद चाहिए
      en: Asking privately what would help
    - hi: सबके सामने न आने का कारण पूछना
      en: Asking in public why he is not going
  correctIndex: 2
  explanation:
    hi: करुणा ज़रूरत के साथ व्यक्ति की इच्छा और निजता का भी ध्यान रखती है।
    en: Compassion attends to a person’s wishes and privacy as well as their need.
- key: c10
  topicId: 2
  prompt:
    hi: गोलकीपर की चूक से टीम हार गई और सब उसे कोस रहे हैं। करुणा रखने वाली साथी क्या करेगी?
    en: Your goalkeeper’s error lost the match, and everyone is blaming her. What would a compassionate teammate do?
  options:
    - hi: सारा दोष रेफ़री पर डाल देगी
      en: Shift the blame to the referee
    - hi: याद दिलाएगी कि चूक सबसे होती है
      en: Remind them that all of you have erred
    - hi: उससे सबके सामने माफ़ी मँगवाएगी
      en: Make her apologise in public
    - hi: उसे टीम छोड़ने की सलाह देगी
      en: Advise her to leave the team
  correctIndex: 1
  explanation:
    hi: अपनी चूकें याद रहें, तो झूठ बोले बिना भी किसी का साथ दिया जा सकता है।
    en: Remembering your own errors lets you stand by someone without denying what happened.
- key: c11
  topicId: 3
  prompt:
    hi: माता-पिता का किया चुकाना आसान नहीं, राम यह बात वन में किसे उत्तर देते हुए कहते हैं?
    en: In the forest, whom is Rama answering when he says that parents’ care is not easily repaid?
  options:
    - hi: वसिष्ठ को
      en: Vasishtha
    - hi: विश्वामित्र को
      en: Vishvamitra
    - hi: सुग्रीव को
      en: Sugriva
    - hi: अगस्त्य को
      en: Agastya
  correctIndex: 0
  explanation:
    hi: चित्रकूट में वसिष्ठ उनसे लौटने को कहते हैं, और राम पिता के वचन पर टिके रहते हैं।
    en: At Chitrakuta, Vasishtha urges him to return, and Rama holds to his father’s word.
- key: c12
  topicId: 3
  prompt:
    hi: कालिदास की किस रचना में दो नाट्याचार्यों के विवाद से श्रेष्ठ शिक्षक की कसौटी निकलती है?
    en: In which work by Kalidasa does a quarrel between dance masters yield a test of the best teacher?
  options:
    - hi: अभिज्ञानशाकुन्तल
      en: Abhijnanashakuntala
    - hi: विक्रमोर्वशीय
      en: Vikramorvashiya
    - hi: मालविकाग्निमित्र
      en: Malavikagnimitra
    - hi: मेघदूत
      en: Meghaduta
  correctIndex: 2
  explanation:
    hi: इसके पहले अंक में गणदास और हरदत्त का विवाद है।
    en: Its first act has the dispute between Ganadasa and Haradatta.
- key: c13
  topicId: 3
  prompt:
    hi: शिक्षक से बोर्ड पर गणना में भूल हो गई। आदर के साथ क्या करना चाहिए?
    en: Your teacher makes an error in a calculation on the board. What is the respectful thing to do?
  options:
    - hi: विनम्रता से उस चरण पर सवाल पूछना
      en: Politely ask about that step
    - hi: चुप रहकर वही गलत हल उतारना
      en: Copy the wrong working in silence
    - hi: दोस्तों को इशारा करके हँसना
      en: Nudge your friends and laugh
    - hi: बाद में कहना कि उन्हें कुछ नहीं आता
      en: Say later that they know nothing
  correctIndex: 0
  explanation:
    hi: भूल बताना अनादर नहीं है। आदर बताने के ढंग में होता है।
    en: Pointing out an error is not disrespect. The respect lies in how you do it.
- key: c14
  topicId: 3
  prompt:
    hi: दोस्तों के सामने माँ अंग्रेज़ी का एक शब्द गलत बोल देती हैं और कोई हँसता है। उनका मान किसमें है?
    en: Your mother mispronounces an English word and a friend sniggers. Which response honours her?
  options:
    - hi: उनकी ओर से दोस्तों से माफ़ी माँगना
      en: Apologising to your friends for her
    - hi: माहौल हल्का करने को साथ हँसना
      en: Laughing along to ease the moment
    - hi: उनसे भीतर जाने को कहना
      en: Asking her to leave you all to yourselves
    - hi: उनकी बात सहजता से आगे बढ़ाना
      en: Carrying on her conversation warmly
  correctIndex: 3
  explanation:
    hi: शर्मिंदा होने लायक उन्होंने कुछ नहीं किया। तुम्हारा व्यवहार यही बात दोस्तों को भी बताता है।
    en: She has done nothing shameful, and your manner tells your friends so.
- key: c15
  topicId: 3
  prompt:
    hi: तैत्तिरीय उपनिषद् के आचार्य “केवल दोषरहित कर्म करना” किस अवसर पर कहते हैं?
    en: On what occasion does the Taittiriya Upanishad’s teacher say, “Do only blameless deeds”?
  options:
    - hi: आश्रम में शिष्य के पहले दिन
      en: On the student’s very first day
    - hi: शिष्य को दंड देते समय
      en: While punishing the student
    - hi: राजा के अभिषेक पर
      en: At a king’s coronation
    - hi: पढ़ाई पूरी होने पर विदाई में
      en: When the student’s studies end
  correctIndex: 3
  explanation:
    hi: यह विदाई का उपदेश है, जिसके बाद शिष्य को अपने विवेक से चलना है।
    en: It is parting advice, for the time when the student must rely on his own judgement.
- key: c16
  topicId: 4
  prompt:
    hi: गरुडपुराण बाहरी स्वच्छता के कौन-से दो साधन बताता है?
    en: Which two means of outer cleanliness does the Garuda Purana name?
  options:
    - hi: धूप और हवा
      en: Sun and wind
    - hi: मिट्टी और जल
      en: Clay and water
    - hi: चंदन और तेल
      en: Sandalwood and oil
    - hi: अग्नि और धुआँ
      en: Fire and smoke
  correctIndex: 1
  explanation:
    hi: “मृज्जलाभ्याम्”। जो काम तब मिट्टी करती थी, वह आज साबुन करता है।
    en: “Mṛjjalābhyām”. Soap now does the work that clay once did.
- key: c17
  topicId: 4
  prompt:
    hi: दिनचर्या सिखाने वाला “अष्टाङ्गहृदय” किस विषय का ग्रंथ है?
    en: The Ashtanga Hridaya teaches a daily routine. What is the book’s subject?
  options:
    - hi: आयुर्वेद
      en: Ayurveda
    - hi: व्याकरण
      en: Grammar
    - hi: ज्योतिष
      en: Astronomy
    - hi: राजनीति
      en: Statecraft
  correctIndex: 0
  explanation:
    hi: वाग्भट का यह ग्रंथ चिकित्सा और स्वस्थ जीवन के बारे में है।
    en: Vagbhata’s book is about medicine and healthy living.
- key: c18
  topicId: 4
  prompt:
    hi: परीक्षा में दो हफ़्ते हैं। कौन-सी दिनचर्या सेहत और याददाश्त, दोनों का साथ देगी?
    en: Exams are two weeks away. Which routine supports both health and memory?
  options:
    - hi: रात भर पढ़ाई और दिन में झपकियाँ
      en: All-night study and brief naps
    - hi: समय बचाने को एक ही बार भोजन
      en: One meal a day to save time
    - hi: रोज़ पढ़ाई, पूरी नींद और थोड़ी सैर
      en: Daily study, full sleep and a short walk
    - hi: अभी आराम, आख़िरी दो दिन पढ़ाई
      en: Rest now, cram in the last two days
  correctIndex: 2
  explanation:
    hi: नींद में पढ़ा हुआ पक्का होता है, और नियमितता से थकान नहीं चढ़ती।
    en: Sleep consolidates learning, and regular habits keep exhaustion away.
- key: c19
  topicId: 4
  prompt:
    hi: छात्रावास का साझा कमरा गंदा है। सब कहते हैं, “सफ़ाई वाले कर देंगे।” ज़िम्मेदार उपाय क्या है?
    en: A shared hostel room is filthy, and everyone says, “The cleaner will do it.” What is the responsible answer?
  options:
    - hi: सबसे छोटे छात्र को काम सौंपना
      en: Give the job to the youngest student
    - hi: निरीक्षण के दिन ही सफ़ाई करना
      en: Clean only on inspection days
    - hi: कचरा गलियारे में सरका देना
      en: Push the rubbish into the corridor
    - hi: अपना कचरा उठाना और बारी बाँधना
      en: Clear your mess and agree on turns
  correctIndex: 3
  explanation:
    hi: साझी जगह की ज़िम्मेदारी उसे बरतने वाले सब लोगों की है।
    en: A shared space is the responsibility of everyone who uses it.
- key: c20
  topicId: 4
  prompt:
    hi: वाग्भट के अनुसार “नित्यं सन्निहितस्मृतिः” व्यक्ति दुख से बचता है। वह कैसा होता है?
    en: Vagbhata says that one who is “nityaṃ sannihitasmṛtiḥ” avoids sorrow. What is such a person like?
  options:
    - hi: बहुत से ग्रंथ याद रखने वाला
      en: Able to recite many long texts
    - hi: बीते दिनों में खोया रहने वाला
      en: Absorbed in the past
    - hi: दूसरों की भूलें याद रखने वाला
      en: Slow to forget others’ faults
    - hi: अपने जीने के ढंग के प्रति सजग
      en: Always aware of how they live
  correctIndex: 3
  explanation:
    hi: 'यहाँ स्मृति का अर्थ सजगता है: यह ध्यान रखना कि मेरे दिन-रात कैसे बीत रहे हैं।'
    en: Smriti here is awareness, keeping in view how one’s nights and days are passing.
- key: c21
  topicId: 5
  prompt:
    hi: “उद्धरेदात्मनात्मानम्” का क्या अर्थ है?
    en: What does “uddhared ātmanātmānam” mean?
  options:
    - hi: अपने प्रयत्न से अपने को उठाओ
      en: Lift yourself by your own effort
    - hi: अपने को दूसरों से ऊँचा समझो
      en: Think yourself higher than the rest
    - hi: अपने लिए कभी कुछ मत माँगो
      en: Never ask anything for yourself
    - hi: अपने को भाग्य पर छोड़ दो
      en: Leave yourself to fate
  correctIndex: 0
  explanation:
    hi: गीता के छठे अध्याय का यह वचन अपने उत्थान की ज़िम्मेदारी हमें ही देता है।
    en: This line from the Gita’s sixth chapter makes us responsible for our own rising.
- key: c22
  topicId: 5
  prompt:
    hi: गीता सफलता और असफलता में समान रहने को क्या कहती है?
    en: What does the Gita call evenness in success and failure?
  options:
    - hi: मोह
      en: Moha
    - hi: योग
      en: Yoga
    - hi: अकर्म
      en: Akarma
    - hi: सङ्ग
      en: Sanga
  correctIndex: 1
  explanation:
    hi: “कर्मण्येवाधिकारस्ते” के अगले श्लोक में समत्व को योग कहा गया है।
    en: The verse after “karmaṇy evādhikāras te” defines yoga as this evenness.
- key: c23
  topicId: 5
  prompt:
    hi: हनुमान का “अनिर्वेदः श्रियो मूलम्” रामायण के किस काण्ड में है?
    en: In which book of the Ramayana does the searching Hanuman say “anirvedaḥ śriyo mūlam”?
  options:
    - hi: बालकाण्ड
      en: Bala Kanda
    - hi: अयोध्याकाण्ड
      en: Ayodhya Kanda
    - hi: सुन्दरकाण्ड
      en: Sundara Kanda
    - hi: अरण्यकाण्ड
      en: Aranya Kanda
  correctIndex: 2
  explanation:
    hi: लंका में सीता की खोज सुन्दरकाण्ड का विषय है।
    en: The search for Sita in Lanka is the subject of the Sundara Kanda.
- key: c24
  topicId: 5
  prompt:
    hi: एक ऐप तुम्हारा पूरा गृहकार्य हल कर सकता है। उसका कौन-सा उपयोग तुम्हें स्वावलंबी बनाएगा?
    en: An app can solve all your homework. Which use of it builds self-reliance?
  options:
    - hi: उत्तर अपनी लिखावट में उतारना
      en: Copying its answers out by hand
    - hi: पहले ख़ुद हल करके फिर मिलान करना
      en: Solving it yourself first, then checking
    - hi: हर कठिन सवाल उसी से करवाना
      en: Giving it every hard question
    - hi: उसके उत्तर के कुछ शब्द बदलकर लिख देना
      en: Rewording its answers slightly
  correctIndex: 1
  explanation:
    hi: योग्यता अपने प्रयास से बनती है। साधन जाँचने में मदद करे, सोचने की जगह न ले।
    en: Ability grows through your own attempt. A tool should check your thinking, not replace it.
- key: c25
  topicId: 5
  prompt:
    hi: महीनों के अभ्यास के बाद भी दौड़ का समय नहीं सुधर रहा। परिश्रमी खिलाड़ी अब क्या करे?
    en: After months of training, a runner’s time has stopped improving. What should a diligent athlete do?
  options:
    - hi: कोच के साथ तरीका जाँचे
      en: Review the method with a coach
    - hi: दर्द में भी अभ्यास दुगना करे
      en: Double the training despite pain
    - hi: समय नापना ही बंद कर दे
      en: Stop timing the runs
    - hi: सिर्फ़ धीमे धावकों से दौड़े
      en: Race only against slower runners
  correctIndex: 0
  explanation:
    hi: परिश्रम में यह देखना भी आता है कि मेहनत सही दिशा में लग रही है या नहीं।
    en: Diligence includes checking whether the effort is well directed.
- key: c26
  topicId: 6
  prompt:
    hi: कठोपनिषद् के रथ में “प्रग्रह”, यानी लगाम, किसे कहा गया है?
    en: In the Katha Upanishad’s chariot, what is the “pragraha”, the reins?
  options:
    - hi: आत्मा को
      en: The self
    - hi: शरीर को
      en: The body
    - hi: वाणी को
      en: Speech
    - hi: मन को
      en: The mind
  correctIndex: 3
  explanation:
    hi: “मनः प्रग्रहमेव च”। बुद्धि मन के सहारे इंद्रियों को सँभालती है।
    en: '“Manaḥ pragraham eva ca”: the intellect guides the senses through the mind.'
- key: c27
  topicId: 6
  prompt:
    hi: गीता के अनुसार क्रोध से सीधे क्या पैदा होता है?
    en: According to the Gita, what arises directly from anger?
  options:
    - hi: सङ्ग, यानी आसक्ति
      en: Sanga, attachment
    - hi: काम, यानी कामना
      en: Kama, craving
    - hi: वैराग्य, यानी विरक्ति
      en: Vairagya, detachment
    - hi: सम्मोह, यानी अविवेक
      en: Sammoha, confusion
  correctIndex: 3
  explanation:
    hi: “क्रोधाद्भवति सम्मोहः”। आसक्ति और कामना क्रोध से पहले आती हैं।
    en: “Krodhād bhavati sammohaḥ”. Attachment and craving come before anger.
- key: c28
  topicId: 6
  prompt:
    hi: किस राजा ने पुत्र का यौवन लेकर भी पाया कि भोग से कामना नहीं मिटती?
    en: Which king borrowed his son’s youth, only to find that pleasure does not end craving?
  options:
    - hi: रन्तिदेव
      en: Rantideva
    - hi: जनक
      en: Janaka
    - hi: ययाति
      en: Yayati
    - hi: दुष्यन्त
      en: Dushyanta
  correctIndex: 2
  explanation:
    hi: ययाति ने अंत में पूरु को उसका यौवन लौटा दिया।
    en: In the end Yayati gave Puru his youth back.
- key: c29
  topicId: 6
  prompt:
    hi: गेम में पैसे गँवाकर मन कहता है, “एक बार और लगाओ, सब लौट आएगा।” संयम क्या है?
    en: Having lost money in a game, you think, “One more payment will win it back.” What is self-control here?
  options:
    - hi: इस बार आधी रकम लगाना
      en: Staking only half this time
    - hi: रुकना और किसी भरोसेमंद बड़े को बताना
      en: Stopping and telling a trusted adult
    - hi: खेलते रहना और नुकसान पूरा होते ही छोड़ देना
      en: Quitting once you break even
    - hi: किसी दूसरे गेम में आज़माना
      en: Trying a different game
  correctIndex: 1
  explanation:
    hi: बाकी तीनों उसी आग में और घी डालते हैं। सिलसिला रुकने से ही टूटता है।
    en: The other three add fuel to the same fire. Only stopping breaks the cycle.
- key: c30
  topicId: 6
  prompt:
    hi: “सेल सिर्फ़ दस मिनट!” जिस चीज़ की ज़रूरत नहीं थी, वह अचानक ज़रूरी लगती है। विवेक क्या कहेगा?
    en: “Sale ends in ten minutes!” Something you never needed suddenly feels essential. What does good judgement say?
  options:
    - hi: अभी ले लो, उपयोग बाद में सोचना
      en: Buy now and find a use for it later
    - hi: दो ले लो, बचत दुगनी होगी
      en: Buy two and double the saving
    - hi: एक दिन रुककर ज़रूरत परखो
      en: Wait a day and see if you need it
    - hi: उधार लो, मौका न छूटे
      en: Borrow so as not to miss out
  correctIndex: 2
  explanation:
    hi: जल्दी का दबाव सोचने का समय छीनता है। रुकने से फ़ैसला फिर बुद्धि के हाथ आता है।
    en: Urgency takes away time to think. A pause returns the decision to your judgement.
- key: c31
  topicId: 7
  prompt:
    hi: धरती की स्तुति वाला तिरसठ मंत्रों का भूमिसूक्त किस वेद में है?
    en: Which Veda contains the Bhumi Sukta, sixty-three verses in praise of the Earth?
  options:
    - hi: ऋग्वेद
      en: Rigveda
    - hi: अथर्ववेद
      en: Atharvaveda
    - hi: सामवेद
      en: Samaveda
    - hi: शुक्ल यजुर्वेद
      en: White Yajurveda
  correctIndex: 1
  explanation:
    hi: यह अथर्ववेद के बारहवें कांड का पहला सूक्त है।
    en: It is the first hymn of the Atharvaveda’s twelfth book.
- key: c32
  topicId: 7
  prompt:
    hi: कण्व के अनुसार शकुन्तला के लिए कौन-सा अवसर उत्सव होता था?
    en: According to Kanva, what was a festival for Shakuntala?
  options:
    - hi: वृक्षों पर पहले फूल आना
      en: The trees’ first flowering
    - hi: आश्रम में राजा का आना
      en: A king’s visit to the hermitage
    - hi: नए गहने मिलना
      en: A gift of new ornaments
    - hi: फलों का बिक जाना
      en: The sale of the fruit
  correctIndex: 0
  explanation:
    hi: वह वृक्षों के पहले फूलों पर वैसे ही ख़ुश होती थी जैसे घर की किसी ख़ुशी पर।
    en: She celebrated their first blossoms as one would good news in the family.
- key: c33
  topicId: 7
  prompt:
    hi: “ईशा वास्यमिदं सर्वम्” संसार को किस रूप में देखने को कहता है?
    en: How does “īśā vāsyam idaṃ sarvam” ask us to see the world?
  options:
    - hi: ईश्वर से व्याप्त
      en: As enveloped by the Divine
    - hi: मनुष्य की संपत्ति
      en: As the property of humankind
    - hi: बलवान का इनाम
      en: As a prize for the strong
    - hi: कभी न घटने वाला भंडार
      en: As an endless store
  correctIndex: 0
  explanation:
    hi: इसी दृष्टि से मंत्र त्याग के साथ उपभोग करने और लालच न करने की बात कहता है।
    en: From this view the mantra draws its call to enjoy with restraint and not to covet.
- key: c34
  topicId: 7
  prompt:
    hi: तुम्हारा फ़ोन ठीक है, बस बैटरी कमज़ोर है। किस विकल्प से धरती की सबसे कम खुदाई होगी?
    en: Your phone works, but its battery is weak. Which choice needs the least new mining?
  options:
    - hi: कम बिजली खाने वाला नया फ़ोन लेना
      en: Buying a more efficient phone
    - hi: पुराना देकर नया फ़ोन लेना
      en: Trading it in for a new one
    - hi: साथ में एक दूसरा फ़ोन रखना
      en: Keeping a second phone as well
    - hi: बैटरी बदलवाकर वही चलाना
      en: Replacing just the battery
  correctIndex: 3
  explanation:
    hi: हर नए फ़ोन में नए खनिज लगते हैं। मरम्मत में उनका छोटा-सा हिस्सा ही लगता है।
    en: Every new phone takes fresh minerals. A repair uses only a fraction of them.
- key: c35
  topicId: 7
  prompt:
    hi: पौधारोपण अभियान की सफलता का सबसे अच्छा पैमाना क्या है?
    en: What is the best measure of a tree-planting drive’s success?
  options:
    - hi: पहले दिन लगाए गए पौधे
      en: Saplings planted on the day
    - hi: तीन साल बाद जीवित बचे पेड़
      en: Trees still alive three years later
    - hi: शामिल हुए लोगों की संख्या
      en: The number of volunteers
    - hi: पौधों पर ख़र्च हुई रकम
      en: The money spent on plants
  correctIndex: 1
  explanation:
    hi: धरती को लाभ बड़े हुए पेड़ से मिलता है, और उसके लिए बरसों की देखभाल चाहिए।
    en: The land gains from trees that grow up, and that takes years of care.
- key: c36
  topicId: 8
  prompt:
    hi: “प्रजासुखे सुखं राज्ञः” किस ग्रंथ का वचन है?
    en: Which text says “prajāsukhe sukhaṃ rājñaḥ”, a ruler’s happiness lies in the people’s?
  options:
    - hi: अष्टाङ्गहृदय
      en: Ashtanga Hridaya
    - hi: कठोपनिषद्
      en: Katha Upanishad
    - hi: अर्थशास्त्र
      en: Arthashastra
    - hi: योगसूत्र
      en: Yoga Sutra
  correctIndex: 2
  explanation:
    hi: कौटिल्य यह राजा के कर्तव्यों वाले अध्याय में कहते हैं।
    en: Kautilya says it in his chapter on a king’s duties.
- key: c37
  topicId: 8
  prompt:
    hi: भूमिसूक्त धरती के लोगों को “नानाधर्माणम्” कहता है। इसका क्या अर्थ है?
    en: The Bhumi Sukta calls Earth’s people “nānādharmāṇam”. What does it mean?
  options:
    - hi: अनेक रीतियों वाले
      en: Of many ways of life
    - hi: एक ही नियम मानने वाले
      en: Bound by a single custom
    - hi: पुरखों को पूजने वाले
      en: Devoted to their ancestors
    - hi: धर्म से भटके हुए
      en: Fallen from duty
  correctIndex: 0
  explanation:
    hi: नाना का अर्थ है अनेक। धरती अलग-अलग रीतियों वाले सब लोगों को धारण करती है।
    en: Nana means various. The Earth carries people of all their different customs.
- key: c38
  topicId: 8
  prompt:
    hi: तुम निर्णायक हो और प्रतियोगियों में तुम्हारा सगा भाई है। सबसे निष्पक्ष कदम क्या है?
    en: You are judging a contest that your brother has entered. What is the fairest step?
  options:
    - hi: उसे जान-बूझकर कम अंक देना
      en: Mark him down deliberately
    - hi: रिश्ता छिपाकर ईमानदारी से अंक देना
      en: Keep quiet and mark honestly
    - hi: रिश्ता बताकर निर्णय से हटना
      en: Declare it and step aside
    - hi: सबको बराबर अंक दे देना
      en: Give everyone equal marks
  correctIndex: 2
  explanation:
    hi: सार्वजनिक ज़िम्मेदारी में निष्पक्ष होना और निष्पक्ष दिखना, दोनों ज़रूरी हैं।
    en: A public duty must be carried out fairly and be seen to be fair.
- key: c39
  topicId: 8
  prompt:
    hi: राहत शिविर के लिए सामान भेजना है। सबसे पहले क्या करना चाहिए?
    en: You want to send supplies to a relief camp. What should you do first?
  options:
    - hi: घर में बेकार पड़ी हर पुरानी चीज़ बाँध लेना
      en: Pack whatever you no longer want
    - hi: अपने समूह का बैनर छपवाना
      en: Print a banner for your group
    - hi: अपनी पसंद का सामान ख़रीदना
      en: Buy what you would like yourself
    - hi: शिविर से पूछना कि किस चीज़ की कमी है
      en: Ask the camp what it is short of
  correctIndex: 3
  explanation:
    hi: सेवा पाने वाले की ज़रूरत से तय होती है। अनचाहा सामान राहत के काम पर बोझ बनता है।
    en: Help is defined by the receiver’s need. Unwanted goods burden relief work.
- key: c40
  topicId: 8
  prompt:
    hi: पुस्तकालय में एक ज़रूरी किताब की तीन ही प्रतियाँ हैं। इनमें जमाखोरी कौन-सी है?
    en: The library has just three copies of a key textbook. Which of these is hoarding?
  options:
    - hi: एक प्रति लेकर समय पर लौटाना
      en: Borrowing one and returning it on time
    - hi: एक प्रति अपने लिए छिपाकर रखना
      en: Hiding a copy in case you need it
    - hi: एक प्रति से दोस्त के साथ पढ़ना
      en: Sharing one copy with a friend
    - hi: अपनी बारी के लिए नाम लिखवाना
      en: Joining the waiting list for one
  correctIndex: 1
  explanation:
    hi: छिपाई हुई प्रति तुम्हारे काम नहीं आ रही, और किसी और के भी नहीं आ सकती।
    en: A hidden copy is not being used by you, and cannot be used by anyone else.
