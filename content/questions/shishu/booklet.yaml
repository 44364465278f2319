- key: b01
  topicId: 1
  prompt:
    hi: तुमसे किताब का पन्ना फट गया। माँ ने पूछा, किसने फाड़ा? क्या करना ठीक है?
    en: You tore a page. Mother asks who did it. What should you do?
  options:
    - hi: बिल्ली का नाम लगाना
      en: Blame the cat
      picture: blame-cat
    - hi: सच बताना
      en: Tell the truth
      picture: admit-mistake
    - hi: चुप रह जाना
      en: Say nothing at all
      picture: stay-silent
  correctIndex: 1
  explanation:
    hi: सच बताने पर पन्ना मिलकर जोड़ा जा सकता है।
    en: Once you tell the truth, you can mend the page together.
- key: b02
  topicId: 1
  prompt:
    hi: सहेली कविता भूल गई और उदास है। क्या करना ठीक है?
    en: Your friend forgot her poem and feels sad. What should you do?
  options:
    - hi: हिम्मत बढ़ाना
      en: Cheer her up
      picture: speak-gently
    - hi: उसकी हँसी उड़ाना
      en: Point and laugh
      picture: laugh-at-friend
    - hi: सबको बताते फिरना
      en: Tell everyone about it
      picture: chat
  correctIndex: 0
  explanation:
    hi: प्यार के दो बोल से हिम्मत लौट आती है।
    en: A few kind words bring courage back.
- key: b03
  topicId: 2
  prompt:
    hi: तुम्हें गौरैया बहुत प्यारी लगती है। उसके लिए क्या अच्छा है?
    en: You love a little sparrow. What is good for it?
  options:
    - hi: पिंजरे में रखना
      en: Keep it in a cage
      picture: cage-bird
    - hi: चिल्लाकर बुलाना
      en: Shout to call it
      picture: shout
    - hi: उसके लिए पानी रखना
      en: Put out water
      picture: water-birds
  correctIndex: 2
  explanation:
    hi: चिड़िया खुले में खुश रहती है। उसे बस दाना-पानी चाहिए।
    en: A bird is happy when free. It only needs food and water.
- key: b04
  topicId: 2
  prompt:
    hi: सहेली अपना खाना घर भूल आई। क्या करना ठीक है?
    en: Your friend left her lunch at home. What should you do?
  options:
    - hi: अपना खाना बाँटना
      en: Share your food
      picture: share-food
    - hi: अकेले खा लेना
      en: Eat yours by yourself
      picture: eat
    - hi: छिपकर खाना
      en: Hide and eat yours
      picture: hide
  correctIndex: 0
  explanation:
    hi: बाँटकर खाने से कोई भूखा नहीं रहता।
    en: When we share, nobody stays hungry.
- key: b05
  topicId: 3
  prompt:
    hi: दादी सब्ज़ी की टोकरी लिए थक गई हैं। क्या करना ठीक है?
    en: Grandma is tired of carrying the basket. What should you do?
  options:
    - hi: आगे भाग जाना
      en: Run on ahead
      picture: run-away
    - hi: खिलौना माँगना
      en: Ask for a toy
      picture: demand-toy
    - hi: टोकरी उठाना
      en: Help carry it
      picture: help-carry
  correctIndex: 2
  explanation:
    hi: बड़ों का बोझ बाँटना उनका आदर है।
    en: Sharing an elder’s load shows respect.
- key: b06
  topicId: 3
  prompt:
    hi: सुबह स्कूल में शिक्षिका मिलीं। क्या करना ठीक है?
    en: You meet your teacher in the morning. What should you do?
  options:
    - hi: कहीं छिप जाना
      en: Hide somewhere
      picture: hide
    - hi: हाथ जोड़कर नमस्ते करना
      en: Greet her with namaste
      picture: greet-teacher
    - hi: बातें करते रहना
      en: Keep on chatting
      picture: chat
  correctIndex: 1
  explanation:
    hi: नमस्ते करके हम आदर दिखाते हैं।
    en: A greeting shows our respect.
- key: b07
  topicId: 4
  prompt:
    hi: रात को सोने से ठीक पहले क्या करना अच्छा है?
    en: What is good to do just before bed?
  options:
    - hi: ढेर सारी मिठाई खाना
      en: Eat heaps of sweets
      picture: eat-many-sweets
    - hi: दाँत साफ़ करना
      en: Brush your teeth
      picture: brush-teeth
    - hi: फ़ोन चलाते रहना
      en: Play on the phone
      picture: play-phone
  correctIndex: 1
  explanation:
    hi: रात को दाँत साफ़ करने से उनमें कीड़ा नहीं लगता।
    en: Brushing at night protects your teeth from decay.
- key: b08
  topicId: 4
  prompt:
    hi: स्कूल जाना है और बाल उलझे हैं। क्या चाहिए?
    en: It is time for school, and your hair is tangled. What do you need?
  options:
    - hi: दाँतों का ब्रश
      en: A toothbrush
      picture: toothbrush
    - hi: लाल रंग
      en: A crayon
      picture: crayon
    - hi: कंघी
      en: A comb
      picture: comb
  correctIndex: 2
  explanation:
    hi: रोज़ कंघी करने से बाल सुलझे रहते हैं।
    en: Combing every day keeps hair neat.
- key: b09
  topicId: 5
  prompt:
    hi: तुम्हारी मीनार बनते-बनते गिर गई। अब क्या करना ठीक है?
    en: Your tower fell before it was finished. What should you do?
  options:
    - hi: मीनार फिर से बनाना
      en: Build the tower again
      picture: build-blocks
    - hi: खिलौनों को लात मारना
      en: Kick the toys about
      picture: kick-blocks
    - hi: छोड़कर चले जाना
      en: Give up and leave
      picture: leave-toys
  correctIndex: 0
  explanation:
    hi: हर कोशिश में हम कुछ नया सीखते हैं।
    en: Each try teaches us something new.
- key: b10
  topicId: 5
  prompt:
    hi: नन्ही चोंच से तिनका-तिनका जोड़कर घर कौन बनाता है?
    en: Who builds a home straw by straw, with a tiny beak?
  options:
    - hi: गौरैया
      en: A sparrow
      picture: sparrow
    - hi: बिल्ली
      en: A cat
      picture: cat
    - hi: तितली
      en: A butterfly
      picture: butterfly
  correctIndex: 0
  explanation:
    hi: गौरैया थोड़ी-थोड़ी मेहनत से पूरा घोंसला बना लेती है।
    en: Bit by bit, the sparrow’s hard work makes a whole nest.
- key: b11
  topicId: 6
  prompt:
    hi: झूले के पास दूसरे बच्चे पहले से खड़े हैं। क्या करना ठीक है?
    en: Other children reached the swing before you. What should you do?
  options:
    - hi: धक्का देकर आगे जाना
      en: Push to the front
      picture: push-ahead
    - hi: बैठकर रोते रहना
      en: Sit and cry
      picture: cry
    - hi: बारी की राह देखना
      en: Wait your turn
      picture: wait-in-line
  correctIndex: 2
  explanation:
    hi: थोड़ा रुकने से सबकी बारी आती है।
    en: If we wait a little, everyone gets a turn.
- key: b12
  topicId: 6
  prompt:
    hi: थाली में हर बच्चे के लिए एक लड्डू है। क्या करना ठीक है?
    en: There is one laddu for each child. What should you do?
  options:
    - hi: कई लड्डू खा लेना
      en: Eat lots of them
      picture: eat-many-sweets
    - hi: एक लड्डू लेना
      en: Take one laddu
      picture: eat-one-sweet
    - hi: और पाने के लिए रूठना
      en: Sulk to get more
      picture: sulk
  correctIndex: 1
  explanation:
    hi: अपना हिस्सा लेकर रुकने से सबको मिलता है।
    en: If you stop at your share, there is enough for all.
- key: b13
  topicId: 7
  prompt:
    hi: दाँत माँजते समय नल बह रहा है। क्या करना ठीक है?
    en: The tap is running while you brush. What should you do?
  options:
    - hi: जाकर नल बंद करना
      en: Go and turn off the tap
      picture: close-tap
    - hi: बहता छोड़ देना
      en: Leave it running
      picture: leave-tap
    - hi: पानी में छप-छप करना
      en: Splash in the water
      picture: splash-water
  correctIndex: 0
  explanation:
    hi: नल तभी खोलो, जब पानी चाहिए।
    en: Open the tap only when you need water.
- key: b14
  topicId: 7
  prompt:
    hi: इनमें से क्या हमें पेड़ से मिलता है?
    en: Which of these does a tree give us?
  options:
    - hi: दूध
      en: Milk
      picture: milk
    - hi: सिक्का
      en: A coin
      picture: coin
    - hi: आम
      en: A mango
      picture: mango
  correctIndex: 2
  explanation:
    hi: पेड़ हमें फल, छाया और साफ़ हवा देते हैं।
    en: Trees give us fruit, shade and fresh air.
- key: b15
  topicId: 8
  prompt:
    hi: राष्ट्रगान शुरू हुआ। जो खड़े हो सकते हैं, उन्हें क्या करना चाहिए?
    en: The national anthem begins. What should we do, if we are able?
  options:
    - hi: बातें करते रहना
      en: Keep on chatting
      picture: chat
    - hi: सावधान खड़े होना
      en: Stand up straight
      picture: stand-straight
    - hi: नाचने लगना
      en: Start dancing
      picture: dance
  correctIndex: 1
  explanation:
    hi: सीधे खड़े होकर हम देश का सम्मान करते हैं।
    en: We stand straight to show respect for our country.
- key: b16
  topicId: 8
  prompt:
    hi: हमारी गली साफ़ रखने के लिए किसे धन्यवाद कहें?
    en: Whom do we thank for sweeping our street?
  options:
    - hi: डॉक्टर को
      en: The doctor
      picture: doctor
    - hi: बस चालक को
      en: The bus driver
      picture: driver
    - hi: सफ़ाईकर्मी को
      en: The cleaner
      picture: sweeper
  correctIndex: 2
  explanation:
    hi: सफ़ाईकर्मी रोज़ हम सबके लिए मेहनत करते हैं।
    en: Street cleaners work hard for all of us every day.
