package model

// Stages lists the stages from the youngest to the oldest.
var Stages = []Stage{StageShishu, StageBal, StageKishor, StageTarun}

const classesPerStage = 3

// StageOf returns the stage of a class number from 1 to 12.
func StageOf(classNumber int) Stage {
	return Stages[(classNumber-1)/classesPerStage]
}
