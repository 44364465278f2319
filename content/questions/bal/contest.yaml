- key: c01
  topicId: 1
  prompt:
    hi: दुकानदार ने गलती से दस रुपये ज़्यादा लौटा दिए। क्या करना सही है?
    en: A shopkeeper gives you ten rupees extra by mistake. What is right?
  options:
    - hi: बताकर पैसे लौटा देना
      en: Tell him and return it
    - hi: पैसे दान में दे देना
      en: Give it to charity
    - hi: माँगने पर ही लौटाना
      en: Return it only if he asks
    - hi: उसी से टॉफ़ी खरीद लेना
      en: Spend it in his shop
  correctIndex: 0
  explanation:
    hi: पैसे दुकानदार के हैं, चाहे उसे गलती का पता हो या न हो।
    en: The money is his, whether or not he has noticed.
- key: c02
  topicId: 1
  prompt:
    hi: “ब्रूयात्” का क्या अर्थ है?
    en: What does “brūyāt” mean?
  options:
    - hi: सुनना चाहिए
      en: One should listen
    - hi: बोलना चाहिए
      en: One should speak
    - hi: सोचना चाहिए
      en: One should think
    - hi: लिखना चाहिए
      en: One should write
  correctIndex: 1
  explanation:
    hi: “सत्यं ब्रूयात्” यानी सच बोलना चाहिए।
    en: “Satyaṃ brūyāt” means that one should speak the truth.
- key: c03
  topicId: 1
  prompt:
    hi: दीदी के बनाए चित्र पर शिक्षक तुम्हारी तारीफ़ करते हैं। सच्चा जवाब क्या है?
    en: Your teacher praises you for a picture your sister drew. What is the honest reply?
  options:
    - hi: धन्यवाद, बहुत मेहनत लगी
      en: Thank you, it was hard work
    - hi: यह तो बहुत आसान था
      en: Oh, it was quite easy
    - hi: अगला इससे भी अच्छा होगा
      en: My next will be even better
    - hi: यह मेरी दीदी ने बनाया है
      en: My sister drew this one
  correctIndex: 3
  explanation:
    hi: दूसरे के काम की तारीफ़ अपने नाम कर लेना भी झूठ है।
    en: Taking credit for another’s work is also a kind of lie.
- key: c04
  topicId: 1
  prompt:
    hi: गेंद तुम्हारे बल्ले को छूकर कैच हुई, पर किसी को पक्का नहीं। ईमानदारी क्या है?
    en: You nicked the ball and were caught, but nobody is sure. What is honest?
  options:
    - hi: चुपचाप खेलते रहना
      en: Keep quiet and bat on
    - hi: सिक्का उछालकर तय करना
      en: Settle it with a toss
    - hi: खुद बता देना कि आउट हो
      en: Say that you are out
    - hi: गेंद दोबारा डालने को कहना
      en: Ask for the ball again
  correctIndex: 2
  explanation:
    hi: जब सच हमें पता है, तो उसे बताना हमारा काम है।
    en: When we know the truth, it is up to us to tell it.
- key: c05
  topicId: 1
  prompt:
    hi: साथी की कमीज़ पर दाग है। उसे बताने का सबसे अच्छा तरीका क्या है?
    en: A classmate has a stain on his shirt. How is it best to tell him?
  options:
    - hi: अलग ले जाकर धीरे से
      en: Quietly, in private
    - hi: सबके सामने ज़ोर से
      en: Loudly, before everyone
    - hi: उस पर चुटकुला बनाकर
      en: By making a joke of it
    - hi: उँगली दिखाकर हँसते हुए
      en: By pointing and laughing
  correctIndex: 0
  explanation:
    hi: अकेले में बताने से सच भी पहुँचता है और मान भी रहता है।
    en: In private, he hears the truth without being embarrassed.
- key: c06
  topicId: 2
  prompt:
    hi: सड़क पर एक घायल कुत्ता दिखा। दयालु और सुरक्षित काम क्या है?
    en: You see an injured street dog. What is both kind and safe?
  options:
    - hi: उसे तुरंत गोद में उठाना
      en: Pick it up straight away
    - hi: उसे अपनी दवा खिला देना
      en: Give it your own medicine
    - hi: किसी बड़े से मदद माँगना
      en: Ask an adult for help
    - hi: उसे डराकर वहाँ से भगाना
      en: Scare it off the street
  correctIndex: 2
  explanation:
    hi: दर्द में जानवर काट सकता है। बड़े उसे डॉक्टर तक पहुँचा सकते हैं।
    en: An animal in pain may bite. An adult can get it to a vet.
- key: c07
  topicId: 2
  prompt:
    hi: “पिपीलिका” किसे कहते हैं?
    en: What is a “pipīlikā”?
  options:
    - hi: तितली
      en: A butterfly
    - hi: चींटी
      en: An ant
    - hi: कोयल
      en: A cuckoo
    - hi: मकड़ी
      en: A spider
  correctIndex: 1
  explanation:
    hi: पिपीलिका यानी चींटी। उसे भी अपने जैसा समझना चाहिए।
    en: Pipīlikā is an ant. Even an ant is to be seen as like ourselves.
- key: c08
  topicId: 2
  prompt:
    hi: एक साथी पढ़ते समय अटकता है। करुणा किसमें है?
    en: A classmate stammers while reading aloud. What is compassionate?
  options:
    - hi: बीच में टोकते रहना
      en: Correcting every word
    - hi: उसकी बारी हटवा देना
      en: Having his turn skipped
    - hi: जल्दी पढ़ने को कहना
      en: Telling him to speed up
    - hi: धीरज से पूरा सुनना
      en: Listening patiently
  correctIndex: 3
  explanation:
    hi: समय मिलने पर वह बिना डरे अपनी बात पूरी कर सकता है।
    en: Given time, he can finish without fear.
- key: c09
  topicId: 2
  prompt:
    hi: कोई मज़ाक करने से पहले खुद से क्या पूछना सबसे ज़रूरी है?
    en: What matters most to ask yourself before playing a prank?
  options:
    - hi: मेरे साथ हो, तो कैसा लगे?
      en: How would I feel about it?
    - hi: इस पर कितने लोग हँसेंगे?
      en: How many people will laugh?
    - hi: कोई मुझे पकड़ तो नहीं लेगा?
      en: Could anybody catch me?
    - hi: पहले किसी ने किया है क्या?
      en: Has anyone done it before?
  correctIndex: 0
  explanation:
    hi: जो हमें बुरा लगे, वह दूसरों के साथ नहीं करना चाहिए।
    en: What would hurt us should not be done to others.
- key: c10
  topicId: 2
  prompt:
    hi: बड़े बच्चे एक छोटे बच्चे को रोज़ सताते हैं। क्या करना सही है?
    en: Older children bully a small child every day. What is right?
  options:
    - hi: देखकर अनदेखा करना
      en: Look the other way
    - hi: उनसे मारपीट करना
      en: Fight them yourself
    - hi: शिक्षक को बताना
      en: Tell a teacher
    - hi: बच्चे को सहने को कहना
      en: Tell him to bear it
  correctIndex: 2
  explanation:
    hi: किसी को बचाने के लिए बड़ों को बताना चुगली नहीं है।
    en: Telling an adult in order to protect someone is not telling tales.
- key: c11
  topicId: 3
  prompt:
    hi: पिताजी थककर सो रहे हैं और तुम्हें खेलना है। आदर किसमें है?
    en: Your tired father is asleep and you want to play. What shows respect?
  options:
    - hi: उन्हें खेलने को जगाना
      en: Waking him to join in
    - hi: पास बैठकर टीवी चलाना
      en: Turning on the TV by him
    - hi: उसी कमरे में गेंद खेलना
      en: Playing ball in his room
    - hi: कोई शांत खेल खेलना
      en: Choosing a quiet game
  correctIndex: 3
  explanation:
    hi: किसी के आराम का ध्यान रखना भी आदर है।
    en: Caring about someone’s rest is a form of respect.
- key: c12
  topicId: 3
  prompt:
    hi: “तस्मै श्रीगुरवे नमः” में किसे प्रणाम किया गया है?
    en: Who is bowed to in “tasmai śrīgurave namaḥ”?
  options:
    - hi: सूरज को
      en: The sun
    - hi: शिक्षक को
      en: The teacher
    - hi: अतिथि को
      en: The guest
    - hi: धरती को
      en: The earth
  correctIndex: 1
  explanation:
    hi: श्रीगुरवे नमः यानी आदरणीय गुरु को प्रणाम।
    en: Śrīgurave namaḥ means a bow to the honoured teacher.
- key: c13
  topicId: 3
  prompt:
    hi: दादाजी फ़ोन चलाने का तरीका तीसरी बार पूछते हैं। क्या करना ठीक है?
    en: Grandfather asks for the third time how to make a call. What is right?
  options:
    - hi: धीरज से फिर सिखाना
      en: Show him again patiently
    - hi: कहना कि आपसे नहीं होगा
      en: Say it is too hard for him
    - hi: झुँझलाकर फ़ोन ले लेना
      en: Snatch the phone and do it
    - hi: न सुनने का बहाना करना
      en: Pretend you did not hear
  correctIndex: 0
  explanation:
    hi: बड़ों ने भी हमें बहुत-सी बातें बार-बार सिखाई हैं।
    en: Our elders taught us many things over and over too.
- key: c14
  topicId: 3
  prompt:
    hi: माँ की किसी बात से तुम सहमत नहीं हो। आदर वाला तरीका क्या है?
    en: You disagree with your mother. What is the respectful way?
  options:
    - hi: दरवाज़ा पटककर कमरे में जाना
      en: Slam the door and walk off
    - hi: सुनकर शांति से अपनी बात कहना
      en: Listen, then explain calmly
    - hi: हाँ कहकर चुपके से उलटा करना
      en: Agree, then secretly disobey
    - hi: उनके मानने तक बोलना बंद रखना
      en: Stop talking until she agrees
  correctIndex: 1
  explanation:
    hi: अलग राय भी आदर के साथ रखी जा सकती है।
    en: We can hold a different view and still be respectful.
- key: c15
  topicId: 3
  prompt:
    hi: शिक्षक की मेहनत का सबसे अच्छा मान कैसे रखा जाता है?
    en: What best honours a teacher’s hard work?
  options:
    - hi: महँगा उपहार देने से
      en: Giving a costly gift
    - hi: हर समय तारीफ़ करने से
      en: Flattering them often
    - hi: कभी सवाल न पूछने से
      en: Never asking questions
    - hi: मन लगाकर सीखने से
      en: Learning with care
  correctIndex: 3
  explanation:
    hi: शिक्षक की मेहनत तब सफल होती है, जब हम सचमुच सीखते हैं।
    en: A teacher’s work succeeds when we really learn.
- key: c16
  topicId: 4
  prompt:
    hi: नाखून छोटे रखना क्यों अच्छा है?
    en: Why is it good to keep nails short?
  options:
    - hi: उँगलियाँ लंबी होती हैं
      en: Fingers grow longer
    - hi: हाथ धोने नहीं पड़ते
      en: Hands then need no washing
    - hi: उनमें मैल कम जमता है
      en: Less dirt gets under them
    - hi: हाथों में ठंड कम लगती है
      en: Hands feel less cold
  correctIndex: 2
  explanation:
    hi: नाखूनों का मैल खाने के साथ पेट में जा सकता है।
    en: Dirt under the nails can get into our food.
- key: c17
  topicId: 4
  prompt:
    hi: अच्छी नींद के लिए सोने से पहले क्या करना ठीक है?
    en: What helps you sleep well at bedtime?
  options:
    - hi: फ़ोन पर खेल खेलना
      en: Playing a phone game
    - hi: शांति से किताब पढ़ना
      en: Reading a book quietly
    - hi: चाय या कॉफ़ी पीना
      en: Drinking tea or coffee
    - hi: डरावनी फ़िल्म देखना
      en: Watching a scary film
  correctIndex: 1
  explanation:
    hi: शांत काम से शरीर और मन सोने के लिए तैयार होते हैं।
    en: A calm activity gets the body and mind ready for sleep.
- key: c18
  topicId: 4
  prompt:
    hi: “उत्तिष्ठेत्” का क्या अर्थ है?
    en: What does “uttiṣṭhet” mean?
  options:
    - hi: उठना चाहिए
      en: One should get up
    - hi: नहाना चाहिए
      en: One should bathe
    - hi: खाना चाहिए
      en: One should eat
    - hi: सोना चाहिए
      en: One should sleep
  correctIndex: 0
  explanation:
    hi: उत्तिष्ठेत् यानी उठना चाहिए। आयुर्वेद सवेरे उठने की सलाह देता है।
    en: It means one should get up. Ayurveda advises rising early.
- key: c19
  topicId: 4
  prompt:
    hi: ठेले पर रखे कटे फलों पर मक्खियाँ बैठी हैं। क्या करना ठीक है?
    en: Flies are sitting on cut fruit at a stall. What is wise?
  options:
    - hi: मक्खियाँ उड़ाकर खाना
      en: Shooing them, then eating
    - hi: नमक छिड़ककर खाना
      en: Adding salt, then eating
    - hi: रूमाल से पोंछकर खाना
      en: Wiping it, then eating
    - hi: उन फलों को न खाना
      en: Not eating that fruit
  correctIndex: 3
  explanation:
    hi: मक्खियाँ कीटाणु छोड़ जाती हैं, जो पोंछने से नहीं हटते।
    en: Flies leave germs that wiping does not remove.
- key: c20
  topicId: 4
  prompt:
    hi: सुबह की भागदौड़ से बचने का सबसे अच्छा उपाय क्या है?
    en: What is the best way to avoid a morning rush?
  options:
    - hi: सुबह का नाश्ता छोड़ देना
      en: Leave out your breakfast
    - hi: दाँत साफ़ किए बिना जाना
      en: Go without brushing
    - hi: रात को बस्ता लगा लेना
      en: Pack your bag at night
    - hi: गृहकार्य बस में करना
      en: Do homework on the bus
  correctIndex: 2
  explanation:
    hi: रात की थोड़ी तैयारी से सुबह हर ज़रूरी काम का समय मिलता है।
    en: A little preparation leaves time for everything that matters.
- key: c21
  topicId: 5
  prompt:
    hi: “न मनोरथैः” में “मनोरथ” का क्या अर्थ है?
    en: In “na manorathaiḥ”, what is a “manoratha”?
  options:
    - hi: मन की इच्छा
      en: A wish
    - hi: राजा का रथ
      en: A royal chariot
    - hi: कड़ी मेहनत
      en: Hard work
    - hi: गहरी नींद
      en: Deep sleep
  correctIndex: 0
  explanation:
    hi: मनोरथ यानी इच्छा। काम इच्छा भर से नहीं, मेहनत से होते हैं।
    en: A manoratha is a wish. Work needs effort as well as wishes.
- key: c22
  topicId: 5
  prompt:
    hi: दस दिन में बीस पंक्तियों की कविता याद करनी है। सबसे अच्छी योजना कौन-सी है?
    en: You have ten days to learn a twenty-line poem. Which plan is best?
  options:
    - hi: आखिरी रात पूरी कविता रट लेना
      en: All of it on the very last night
    - hi: रोज़ दो पंक्तियाँ सीखकर दोहराना
      en: Two lines daily, with revision
    - hi: पहले दिन पढ़कर फिर छोड़ देना
      en: One reading on the first day
    - hi: जिस दिन मन करे, उसी दिन पढ़ना
      en: Only when you feel like it
  correctIndex: 1
  explanation:
    hi: रोज़ थोड़ा सीखने और दोहराने से बात पक्की याद होती है।
    en: Learning a little and revising each day makes it stick.
- key: c23
  topicId: 5
  prompt:
    hi: साइकिल सीखते हुए संतुलन बार-बार बिगड़ता है। मेहनती बच्चा क्या सोचेगा?
    en: You keep wobbling while learning to cycle. What would a hard worker think?
  options:
    - hi: यह मेरे बस का नहीं
      en: I am just not made for this
    - hi: सारी गलती साइकिल की है
      en: It is all the cycle’s fault
    - hi: बड़े होकर खुद आ जाएगा
      en: It will come by itself later
    - hi: अभ्यास से आ जाएगा
      en: Practice will get me there
  correctIndex: 3
  explanation:
    hi: हर कोशिश के साथ शरीर संतुलन सीखता है।
    en: With every try, the body learns a little more balance.
- key: c24
  topicId: 5
  prompt:
    hi: मुश्किल काम में मदद माँगने का सबसे अच्छा ढंग कौन-सा है?
    en: What is the best way to ask for help with hard work?
  options:
    - hi: यह पूरा काम आप ही कर दीजिए
      en: Please do the whole thing for me
    - hi: बस आखिरी उत्तर बता दीजिए
      en: Just tell me the final answer
    - hi: यहाँ तक किया, आगे समझाइए
      en: I got this far; please guide me
    - hi: आप लिखिए, नाम मेरा रहेगा
      en: You write it and I will sign it
  correctIndex: 2
  explanation:
    hi: पहले खुद कोशिश करके पूछने से हम सीखते भी हैं।
    en: Trying first and then asking means that we learn too.
- key: c25
  topicId: 5
  prompt:
    hi: “आलस्यम्” का उलटा कौन-सा शब्द है?
    en: Which word is the opposite of “ālasyam”, laziness?
  options:
    - hi: मनोरथः
      en: Manorathaḥ
    - hi: उद्यमः
      en: Udyamaḥ
    - hi: निद्रा
      en: Nidrā
    - hi: क्रोधः
      en: Krodhaḥ
  correctIndex: 1
  explanation:
    hi: उद्यम यानी मेहनत। मनोरथ इच्छा है, निद्रा नींद और क्रोध गुस्सा।
    en: Udyama is effort. The others mean a wish, sleep and anger.
- key: c26
  topicId: 6
  prompt:
    hi: लूडो में हारते ही गुस्सा आ रहा है। संयम किसमें है?
    en: Losing at ludo makes you angry. What shows self-control?
  options:
    - hi: सारी गोटियाँ बिखेर देना
      en: Sweep the pieces off the board
    - hi: जीतने वाले को बेईमान कहना
      en: Call the winner a cheat
    - hi: साँस लेकर बधाई देना
      en: Breathe and say well done
    - hi: अपने लिए नियम बदल देना
      en: Change the rules for yourself
  correctIndex: 2
  explanation:
    hi: गुस्सा आना आम बात है। उसके बाद क्या करें, यह हम चुनते हैं।
    en: Feeling angry is natural. What we do next is our choice.
- key: c27
  topicId: 6
  prompt:
    hi: थाली में सबके लिए एक-एक लड्डू है। अपना खाकर भी मन नहीं भरा। क्या करना चाहिए?
    en: There is one laddu each. You have had yours and want more. What is right?
  options:
    - hi: बाकी दूसरों के लिए छोड़ना
      en: Leave the rest for others
    - hi: हर लड्डू से थोड़ा तोड़ लेना
      en: Pinch a bit off each one
    - hi: देर से आने वाले का खा लेना
      en: Eat the latecomer’s share
    - hi: एक बाद के लिए छिपा लेना
      en: Hide one away for later
  correctIndex: 0
  explanation:
    hi: मन को रोकने से सबको अपना हिस्सा मिलता है।
    en: Holding back lets everyone have their share.
- key: c28
  topicId: 6
  prompt:
    hi: किसी ने कहा कि दोस्त ने तुम्हारी बुराई की। पहले क्या करना चाहिए?
    en: Someone says your friend spoke badly of you. What should you do first?
  options:
    - hi: उससे दोस्ती तोड़ देना
      en: End the friendship
    - hi: उसकी भी बुराई कर देना
      en: Say something bad in return
    - hi: पूरी कक्षा से शिकायत करना
      en: Complain to the whole class
    - hi: दोस्त से शांति से पूछना
      en: Ask your friend calmly
  correctIndex: 3
  explanation:
    hi: सुनी हुई बात गलत भी हो सकती है। पहले जाँचना चाहिए।
    en: What you heard may be wrong. Check before you act.
- key: c29
  topicId: 6
  prompt:
    hi: उत्तर तुम्हें आता है, पर शिक्षक ने किसी और से पूछा है। क्या करना चाहिए?
    en: You know the answer, but the teacher asked someone else. What should you do?
  options:
    - hi: उससे पहले बोल देना
      en: Call it out first
    - hi: उसे फुसफुसाकर बताना
      en: Whisper it to them
    - hi: मेज़ बजाकर ध्यान खींचना
      en: Bang the desk for attention
    - hi: अपनी बारी तक रुकना
      en: Wait for your turn
  correctIndex: 3
  explanation:
    hi: रुकने से साथी को सोचने का मौका मिलता है।
    en: Waiting gives your classmate a chance to think.
- key: c30
  topicId: 6
  prompt:
    hi: किताब के लिए पैसे जोड़े हैं, पर मेले में खिलौना ललचा रहा है। संयम क्या है?
    en: You saved for a book, but a toy at the fair tempts you. What shows self-control?
  options:
    - hi: मन बदलने से पहले खरीद लेना
      en: Buy it before you can think
    - hi: उधार लेकर दोनों खरीद लेना
      en: Borrow money and buy both
    - hi: रुककर अपना लक्ष्य याद करना
      en: Pause and recall your goal
    - hi: रोकर घरवालों से खरीदवाना
      en: Cry until someone buys it
  correctIndex: 2
  explanation:
    hi: थोड़ा रुकने से समझ आता है कि हमें सचमुच क्या चाहिए।
    en: A pause helps us see what we really want.
- key: c31
  topicId: 7
  prompt:
    hi: ब्रश करते समय पानी कैसे बचता है?
    en: How can you save water while brushing your teeth?
  options:
    - hi: नल आधा खुला रखकर
      en: Leave the tap half on
    - hi: नल बंद रखकर
      en: Keep the tap off
    - hi: गुनगुना पानी बहाकर
      en: Run warm water instead
    - hi: बहते नल पर जल्दी करके
      en: Hurry with the tap running
  correctIndex: 1
  explanation:
    hi: नल केवल कुल्ला करते समय खोलने से सबसे कम पानी लगता है।
    en: Opening the tap only to rinse uses the least water.
- key: c32
  topicId: 7
  prompt:
    hi: “छायामन्यस्य कुर्वन्ति” वाले श्लोक में दूसरों को छाया कौन देते हैं?
    en: In “chāyāmanyasya kurvanti”, what gives shade to others?
  options:
    - hi: पेड़
      en: Trees
    - hi: बादल
      en: Clouds
    - hi: पहाड़
      en: Mountains
    - hi: छाते
      en: Umbrellas
  correctIndex: 0
  explanation:
    hi: सुभाषित में पेड़ खुद धूप में रहकर दूसरों को छाया देते हैं।
    en: In the saying, trees stand in the sun and shade others.
- key: c33
  topicId: 7
  prompt:
    hi: पिकनिक पर कूड़ेदान नहीं है। खाली पैकेटों का क्या करना चाहिए?
    en: There is no bin at a picnic spot. What should you do with wrappers?
  options:
    - hi: साथ लाकर कूड़ेदान में डालना
      en: Carry them back to a bin
    - hi: झाड़ी के पीछे छिपाकर रख देना
      en: Hide them behind a bush
    - hi: इकट्ठा करके वहीं जला देना
      en: Pile them up and burn them
    - hi: पास की नदी में बहा देना
      en: Float them down the river
  correctIndex: 0
  explanation:
    hi: छोड़ा या जलाया गया प्लास्टिक मिट्टी, हवा और जानवरों को नुकसान पहुँचाता है।
    en: Dumped or burnt plastic harms soil, air and animals.
- key: c34
  topicId: 7
  prompt:
    hi: पुरानी कॉपियों में कई पन्ने खाली हैं। पेड़ों के लिए सबसे अच्छा क्या है?
    en: Your old notebooks have blank pages. What is best for trees?
  options:
    - hi: उन्हें कूड़े में डालना
      en: Put them in the rubbish
    - hi: उनसे रफ़ कॉपी बनाना
      en: Use them for rough work
    - hi: उन्हें अलाव में जलाना
      en: Burn them in a bonfire
    - hi: उन्हें रखकर नई खरीदना
      en: Store them and buy new ones
  correctIndex: 1
  explanation:
    hi: कागज़ पेड़ों से बनता है। पूरा इस्तेमाल करने से कम कागज़ लगता है।
    en: Paper comes from trees. Using it fully means needing less.
- key: c35
  topicId: 7
  prompt:
    hi: इनमें से किससे पौधों के लिए खाद बन सकती है?
    en: Which of these can become compost for plants?
  options:
    - hi: टॉफ़ी की पन्नियाँ
      en: Toffee wrappers
    - hi: काँच के टुकड़े
      en: Pieces of glass
    - hi: पुरानी बैटरियाँ
      en: Used batteries
    - hi: सब्ज़ी के छिलके
      en: Vegetable peels
  correctIndex: 3
  explanation:
    hi: छिलके गलकर मिट्टी को उपजाऊ बनाते हैं।
    en: Peels rot down and feed the soil.
- key: c36
  topicId: 8
  prompt:
    hi: पानी के नल पर कतार लगी है और दोस्त आगे खड़ा है। तुम्हें कहाँ लगना चाहिए?
    en: There is a queue at the tap, with your friend in front. Where do you join?
  options:
    - hi: दोस्त के ठीक पीछे
      en: Just behind your friend
    - hi: छोटे बच्चों से आगे
      en: Ahead of smaller children
    - hi: सबसे पीछे
      en: At the very end
    - hi: जहाँ जगह दिख जाए
      en: Wherever there is a gap
  correctIndex: 2
  explanation:
    hi: कतार में सबका समय बराबर कीमती है।
    en: In a queue, everyone’s time matters equally.
- key: c37
  topicId: 8
  prompt:
    hi: स्कूल की सभा में राष्ट्रगान शुरू हो, तो क्या करना चाहिए?
    en: What should you do when the national anthem begins at assembly?
  options:
    - hi: ताल पर ताली बजाना
      en: Clap along to the beat
    - hi: धीमे-धीमे बातें करना
      en: Keep chatting, but softly
    - hi: आदर से सावधान रहना
      en: Be still and attentive
    - hi: कक्षा की ओर चल देना
      en: Walk on to your class
  correctIndex: 2
  explanation:
    hi: शांत और सावधान रहकर हम राष्ट्रगान का सम्मान करते हैं।
    en: We honour the anthem by being still and attentive.
- key: c38
  topicId: 8
  prompt:
    hi: “तिनके मिलकर रस्सी बनते हैं” से कौन-सी कहावत मेल खाती है?
    en: Which proverb matches “blades of grass together make a rope”?
  options:
    - hi: जैसी करनी वैसी भरनी
      en: You reap what you sow
    - hi: सब्र का फल मीठा है
      en: Patience bears sweet fruit
    - hi: लालच बुरी बला है
      en: Greed is a curse
    - hi: एकता में बल है
      en: Unity is strength
  correctIndex: 3
  explanation:
    hi: छोटे-छोटे भी साथ आ जाएँ, तो बड़ा काम कर लेते हैं।
    en: Even the small can do great things together.
- key: c39
  topicId: 8
  prompt:
    hi: पड़ोसी ऐसा त्योहार मना रहे हैं, जो तुम्हारे घर नहीं मनता। अच्छा पड़ोसी क्या करेगा?
    en: Your neighbours celebrate a festival that you do not. What would a good neighbour do?
  options:
    - hi: उस दिन उनसे दूर रहेगा
      en: Avoid them that day
    - hi: उन्हें शुभकामना देगा
      en: Wish them well
    - hi: अपना त्योहार बेहतर बताएगा
      en: Say his own is better
    - hi: उनके रिवाज़ पर हँसेगा
      en: Laugh at their customs
  correctIndex: 1
  explanation:
    hi: एक-दूसरे की खुशी में शामिल होने से समाज जुड़ता है।
    en: Sharing in each other’s joy holds a community together.
- key: c40
  topicId: 8
  prompt:
    hi: पुराने किले की दीवार पर दोस्त नाम खोदना चाहता है। उससे क्या कहना चाहिए?
    en: A friend wants to scratch his name on an old fort. What should you say?
  options:
    - hi: मत लिखो, यह सबकी धरोहर है
      en: Don’t; it belongs to us all
    - hi: छोटा लिखो, किसी को न दिखे
      en: Make it too small to notice
    - hi: वहीं लिखो, जहाँ औरों ने लिखा
      en: Do it where others have done it
    - hi: पहले चौकीदार को जाने दो
      en: Wait until the guard leaves
  correctIndex: 0
  explanation:
    hi: स्मारक पूरे देश के हैं और आने वाले बच्चों के भी।
    en: Monuments belong to the whole country, and to children yet to come.
